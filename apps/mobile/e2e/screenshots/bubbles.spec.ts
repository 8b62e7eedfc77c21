import { MINUTE_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { createDocument, sendFile } from '../harness/media';
import { editDatabase } from '../harness/storage';
import { captureVariants } from './variants';

test('runs, emoji and time labels', async ({ pair: { initiator, joiner }, advanceClock }) => {
  test.slow();
  await initiator.setTimer('7 days');
  await joiner.setTimer('1 hour');
  await initiator.send('Are you still at the station?');
  await initiator.send('The trains are all late');
  await joiner.send('Just left.');
  await joiner.send('Ten minutes away, maybe less if the lights are kind.');
  await initiator.send('👍');
  await advanceClock(18 * MINUTE_MS);
  await initiator.send('It has the dates you asked about, and two names I had not seen yet.');
  await initiator.send(`Stacked m${'\u0302\u0303\u0330'.repeat(30)}arks`);
  await joiner.sendUntilRead('🎉🎉🎉', initiator);
  await initiator.tap('Back');
  await joiner.longPress('The trains');
  await joiner.tap('Reply');
  await expect(joiner.getControl('Cancel reply')).toBeVisible();
  await joiner.send('I’ll find us a table.');
  await captureVariants(joiner, 'chat-runs');

  await joiner.longPress('Just left.');
  await joiner.captureScreenshot('chat-message-time');
  await joiner.tap('Copy');
  await expect(joiner.page.getByRole('status')).toBeVisible();
  await joiner.captureScreenshot('chat-toast');

  await joiner.tap('Disappearing timer:');
  await expect(joiner.getText(/goes after 7 days\.$/)).toBeVisible();
  await captureVariants(joiner, 'chat-timer-peer');
});

test('unsupported messages and missing media', async ({ pair, relayUrl }) => {
  const { initiator, joiner } = pair;
  await initiator.setTimer('1 day');
  await joiner.page.route(`${relayUrl}/media/*/0`, (route) =>
    route.fulfill({
      status: 404,
      json: { code: 'media_not_found', message: 'No such media' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await sendFile(initiator, 'Document', createDocument('floor-plan.pdf', '%PDF'));
  await expect(joiner.getText('No longer available — ask to resend')).toBeVisible();
  await initiator.sendUntilRead('Newer kind', joiner);
  await initiator.sendUntilRead('Newer version', joiner);

  // Only a later version of the app can send these.
  await editDatabase(
    joiner,
    `UPDATE messages SET kind = 'unsupported', body = NULL WHERE body = 'Newer kind';
     UPDATE messages SET kind = 'notice', notice = 'updateRequired', body = NULL
       WHERE body = 'Newer version'`,
  );
  await joiner.relaunchIntoChat('Kite');

  await expect(joiner.getText('Update Mayfly to see this message')).toBeVisible();
  await captureVariants(joiner, 'chat-unsupported');
});

test('loading', async ({ pair: { joiner } }) => {
  await joiner.launch({ slowSql: 'AS unreadCount' });
  await expect(joiner.page.getByRole('progressbar', { name: 'Loading chats' })).toBeVisible();
  await joiner.captureScreenshot('chats-loading');

  await joiner.relaunchIntoChat('Kite', { slowSql: 'AS quote_body' });
  await expect(joiner.page.getByRole('progressbar', { name: 'Loading messages' })).toBeVisible();
  await joiner.captureScreenshot('chat-loading');
});
