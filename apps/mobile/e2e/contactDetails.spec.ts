import { expect, test } from './harness/fixtures';

test('a private name set offline survives a restart', async ({ pair: { initiator } }) => {
  await initiator.configure({ isOnline: false });
  await initiator.tap('Wren', 'Private name');
  await initiator.getField('Private name').fill('Neighbour');
  await initiator.confirm('Name this contact', 'Save');

  await initiator.launch();

  await expect(initiator.getControl('Neighbour')).toBeVisible();
});

test('scanning each other offline marks both contacts verified across a restart', async ({
  pair: { initiator, joiner },
}) => {
  await Promise.all([
    initiator.configure({ isOnline: false }),
    joiner.configure({ isOnline: false }),
  ]);
  await Promise.all([initiator.tap('Wren', 'Verify'), joiner.tap('Kite', 'Verify')]);

  for (const [scanner, peer] of [
    [initiator, joiner],
    [joiner, initiator],
  ]) {
    await scanner.pointCameraAt(peer);
    await scanner.tap('Scan their code');
    await expect(scanner.getText('Verified')).toBeVisible();
  }

  for (const device of [initiator, joiner]) {
    await device.launch();
    await expect(device.page.getByRole('img', { name: 'Verified' })).toBeVisible();
  }
});

test('scanning the code of another pairing warns and offers Remove contact', async ({
  pair: { initiator, joiner },
  createDevice,
}) => {
  const thirdDevice = await createDevice('Lark');
  await joiner.tap('Back');
  await joiner.pairWith(thirdDevice);
  await Promise.all([initiator.tap('Wren', 'Verify'), thirdDevice.tap('Wren', 'Verify')]);

  await initiator.pointCameraAt(thirdDevice);
  await initiator.tap('Scan their code');

  await initiator.confirm('The fingerprints don’t match', 'Remove contact');
  await expect(initiator.getText('No connections yet')).toBeVisible();
});
