import { expect, test } from './harness/fixtures';
import { isTextStored } from './harness/storage';

test('acceptance 10: "Delete for both" removes a delivered message from the peer', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Sent by mistake', joiner);
  expect(await isTextStored(joiner, 'Sent by mistake')).toBe(true);

  await initiator.longPress('Sent by mistake');
  await initiator.tap('Delete for both');

  await expect(initiator.getBubble('Sent by mistake')).toBeHidden();
  await expect(joiner.getBubble('Sent by mistake')).toBeHidden();
  await expect.poll(() => isTextStored(joiner, 'Sent by mistake')).toBe(false);
});

test('a deletion made offline is confirmed after a restart, once the peer has performed it', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.setTimer('1 hour');
  await initiator.sendUntilRead('Sent by mistake', joiner);
  await Promise.all([initiator.configure({ isOnline: false }), joiner.kill()]);
  await initiator.longPress('Sent by mistake');
  await initiator.tap('Delete for both');
  await expect(initiator.getText('Waiting for their phone')).toBeVisible();

  await initiator.relaunchIntoChat('Wren', { isOnline: true });
  await expect(initiator.getText('Waiting for their phone')).toBeVisible();
  await joiner.launch();

  await expect(initiator.getText('Their phone confirmed the deletion')).toBeVisible();
  expect(await isTextStored(joiner, 'Sent by mistake')).toBe(false);
});

test('removing a contact ends the pairing for the peer', async ({
  pair: { initiator, joiner },
}) => {
  await initiator.removeContact();
  await expect(initiator.getText('No connections yet')).toBeVisible();

  await expect(joiner.getText('This connection has ended')).toBeVisible();
  await expect(joiner.getControl('Remove contact')).toBeVisible();
});

test('Clear chat for both deletes only one’s own messages on the other phone', async ({
  pair: { initiator, joiner },
}) => {
  await Promise.all([initiator.setTimer('1 day'), joiner.setTimer('1 day')]);
  await initiator.sendUntilRead('From Kite', joiner);
  await joiner.sendUntilRead('From Wren', initiator);

  await initiator.tap('Chat menu', 'Clear chat', 'For both');
  await initiator.confirm('Clear this chat for both?', 'Clear for both');

  await expect(initiator.getText('Their phone confirmed the deletion')).toBeVisible();
  await expect(initiator.getBubble('From Wren')).toBeHidden();
  await expect(joiner.getBubble('From Kite')).toBeHidden();
  await expect(joiner.getBubble('From Wren')).toBeVisible();
});
