import { expect, test } from './harness/fixtures';
import { isTextStored } from './harness/storage';

test('acceptance 10: "Delete for both" removes a delivered message from the peer', async ({
  pair: { kite, wren },
}) => {
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('Sent by mistake', wren);
  expect(await isTextStored(wren, 'Sent by mistake')).toBe(true);

  await kite.longPress('Sent by mistake');
  await kite.tap('Delete for both');

  await expect(kite.getBubble('Sent by mistake')).toBeHidden();
  await expect(wren.getBubble('Sent by mistake')).toBeHidden();
  await expect.poll(() => isTextStored(wren, 'Sent by mistake')).toBe(false);
});

test('a deletion made offline is confirmed after a restart, once the peer has performed it', async ({
  pair: { kite, wren },
}) => {
  await kite.setTimer('1 hour');
  await kite.sendUntilRead('Sent by mistake', wren);
  await Promise.all([kite.configure({ isOnline: false }), wren.kill()]);
  await kite.longPress('Sent by mistake');
  await kite.tap('Delete for both');
  await expect(kite.getText('Waiting for their phone')).toBeVisible();

  await kite.relaunchIntoChat('Wren', { isOnline: true });
  await expect(kite.getText('Waiting for their phone')).toBeVisible();
  await wren.launch();

  await expect(kite.getText('Their phone confirmed the deletion')).toBeVisible();
  expect(await isTextStored(wren, 'Sent by mistake')).toBe(false);
});

test('removing a contact ends the connection for the peer', async ({ pair: { kite, wren } }) => {
  const unpairResponse = kite.page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.url().includes('/pairings/'),
  );
  await kite.tap('Chat menu', 'Remove contact');
  await kite.confirm(/^Remove/, 'Remove contact');
  await expect(kite.getText('No connections yet')).toBeVisible();
  await unpairResponse;

  await wren.send('Still there?');

  await expect(wren.getText('This connection has ended')).toBeVisible();
  await expect(wren.getControl('Remove contact')).toBeVisible();
});
