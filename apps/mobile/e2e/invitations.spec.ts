import { readFile } from 'node:fs/promises';
import { DAY_MS } from '../src/model/timer';
import { expect, test } from './harness/fixtures';
import { addNote, createInvitation } from './harness/invitations';
import { enableDeviceLock } from './harness/lock';
import { createDocument, sendFile } from './harness/media';

const JOIN_HEADING = /Kite. invited you/;

test('an invitation claimed 6 days later, with the creator’s app closed, delivers text and a file', async ({
  createDevice,
  launchDevice,
  advanceClock,
}) => {
  const creator = await createDevice('Kite');
  const url = await createInvitation(creator, 'Without name');
  await creator.kill();
  await advanceClock(6 * DAY_MS);

  const joiner = await launchDevice({ settings: { openedLink: { url } } });
  await joiner.getField(/nickname/i).fill('Wren');
  await joiner.tap('Get started', 'Join');
  await joiner.openPairedChat();
  await joiner.setTimer('7 days');
  await joiner.send('The ledger is attached');
  const document = createDocument('ledger.pdf', '%PDF-1.7 ledger');
  await sendFile(joiner, 'Document', document);
  await expect(joiner.getStatusIcon('ledger.pdf', 'Sent')).toBeVisible();
  await joiner.kill();
  await advanceClock(2 * DAY_MS);

  await creator.relaunchIntoChat('Wren');
  await expect(creator.getBubble('The ledger is attached')).toBeVisible();
  await creator.tap('ledger.pdf');
  const download = creator.page.waitForEvent('download');
  await creator.tap('Open with…');
  expect(await readFile(await (await download).path())).toEqual(document.buffer);
});

test('scanning an invitation pairs, and both Paired screens show the same fingerprints', async ({
  createDevice,
}) => {
  const [creator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  await createInvitation(creator);

  await joiner.tap('Pair', 'Enter code');
  await joiner.pointCameraAt(creator);
  await expect(joiner.getText(JOIN_HEADING)).toBeVisible();
  await joiner.tap('Join');

  await expect(creator.getText(/Paired with .Wren/)).toBeVisible();
  for (const testId of ['safety-fingerprint', 'device-fingerprints']) {
    const expectedText = await creator.getTestId(testId).innerText();
    await expect(joiner.getTestId(testId)).toHaveText(expectedText, { useInnerText: true });
  }
});

test('an invitation keeps its note across a restart, and stops working once revoked', async ({
  createDevice,
}) => {
  const [creator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  const url = await createInvitation(creator);
  await addNote(creator, 'For the harbour story');

  await creator.launch();
  await creator.tap('For the harbour story', 'Revoke');
  const revocation = creator.page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );
  await creator.confirm('Revoke this invitation?', 'Revoke');
  await revocation;

  await joiner.enterCode(`Jean-Marc: here it is ${url} see you`);
  await expect(joiner.getText(/has expired or was revoked/)).toBeVisible();
});

test('a link waits behind the app lock', async ({ createDevice }) => {
  const [creator, joiner] = await Promise.all([createDevice('Kite'), createDevice('Wren')]);
  const url = await createInvitation(creator);
  await enableDeviceLock(joiner, 'After 1 hour');

  await joiner.launch({ openedLink: { url }, authenticationResult: 'rejected' });
  await expect(joiner.getControl('Unlock')).toBeVisible();
  await expect(joiner.getText(JOIN_HEADING)).toBeHidden();

  await joiner.configure({ authenticationResult: 'authenticated' });
  await joiner.tap('Unlock');
  await expect(joiner.getText(JOIN_HEADING)).toBeVisible();
});
