import { expect, test } from './harness/fixtures';

test('invisible characters alone cannot be sent', async ({ pair: { initiator } }) => {
  await initiator.getField('Message').fill('a');
  await expect(initiator.getControl('Send')).toBeVisible();

  await initiator.getField('Message').fill('\u200B\u3164');

  await expect(initiator.getControl('Send')).toBeHidden();
});

test('keyboard suggestions are off until Settings turns them on', async ({
  pair: { initiator },
}) => {
  await expect(initiator.getField('Message')).toHaveAttribute('autocorrect', 'off');

  await initiator.tap('Back', 'Settings', 'Keyboard suggestions', 'On');
  await expect(initiator.getControl('Keyboard suggestions')).toContainText('On');
  await initiator.relaunchIntoChat('Wren');

  await expect(initiator.getField('Message')).toHaveAttribute('autocorrect', 'on');
});
