import { DAY_MS } from '../../src/model/timer';
import { expect, test } from '../harness/fixtures';
import { addNote, createInvitation } from '../harness/invitations';
import { captureVariants } from './variants';

test('an invitation', async ({ pair: { initiator }, advanceClock }) => {
  await initiator.tap('Back', 'Pair', 'Without name', 'Send an invitation');
  await initiator.captureScreenshot('invitation-lifetime');
  await initiator.tap('7 days');
  await addNote(initiator, 'For the harbour story');
  await captureVariants(initiator, 'invitation');

  await initiator.tap('Revoke');
  await initiator.captureScreenshot('invitation-revoke');
  await initiator.confirm('Revoke this invitation?', 'Cancel');

  await initiator.tap('Back');
  await advanceClock(DAY_MS);
  await captureVariants(initiator, 'chats-waiting');

  await initiator.tap('For the harbour story');
  await advanceClock(6 * DAY_MS);
  await expect(initiator.getText('Invitation expired')).toBeVisible();
  await initiator.captureScreenshot('invitation-expired');
});

test('joining an invitation', async ({ createDevice }) => {
  const [creator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await joiner.configure({ openedLink: { url: await createInvitation(creator) } });
  await expect(joiner.getControl('Join')).toBeVisible();
  await captureVariants(joiner, 'join-invitation');

  await joiner.configure({ isOnline: false });
  await joiner.tap('Join');
  await joiner.captureScreenshot('join-invitation-offline');
});
