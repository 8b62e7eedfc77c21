import { expect, test } from './harness/fixtures';

test('a private name set offline survives a restart', async ({ pair: { kite } }) => {
  await kite.configure({ isOnline: false });
  await kite.tap('Wren', 'Private name');
  await kite.getField('Private name').fill('Neighbour');
  await kite.confirm('Name this contact', 'Save');

  await kite.launch();

  await expect(kite.getControl('Neighbour')).toBeVisible();
});

test('scanning each other offline marks both contacts verified across a restart', async ({
  pair: { kite, wren },
}) => {
  await Promise.all([kite.configure({ isOnline: false }), wren.configure({ isOnline: false })]);
  await Promise.all([kite.tap('Wren', 'Verify'), wren.tap('Kite', 'Verify')]);

  for (const [scanner, peer] of [
    [kite, wren],
    [wren, kite],
  ]) {
    await scanner.pointCameraAt(peer);
    await scanner.tap('Scan their code');
    await expect(scanner.getText('Verified')).toBeVisible();
  }

  for (const device of [kite, wren]) {
    await device.launch();
    await expect(device.page.getByRole('img', { name: 'Verified' })).toBeVisible();
  }
});

test('scanning the code of another connection warns and offers Remove contact', async ({
  pair: { kite, wren },
  createDevice,
}) => {
  const thirdDevice = await createDevice('Lark');
  await wren.tap('Back');
  await wren.pairWith(thirdDevice);
  await Promise.all([kite.tap('Wren', 'Verify'), thirdDevice.tap('Wren', 'Verify')]);

  await kite.pointCameraAt(thirdDevice);
  await kite.tap('Scan their code');

  await kite.confirm('The fingerprints don’t match', 'Remove contact');
  await expect(kite.getText('No connections yet')).toBeVisible();
});
