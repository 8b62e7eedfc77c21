import { expect, test as base, type Device } from './harness/fixtures';
import { createDocument, sendFile } from './harness/media';
import { fetchRows, type RelayRow } from './harness/relay';

const OPTIONS = { settings: { hasPushService: true } };

/** Columns that identify nobody: a flag, sizes, and a time that the relay rounds to 10 minutes. */
const SHARED_COLUMNS = /^(is_collected|queued_count|queued_bytes|expires_at)$/;

/** `owner` has joined `first` and invited `second`, both without a name. All three are on Chats. */
const test = base.extend<{ phones: { owner: Device; first: Device; second: Device } }>({
  phones: async ({ createDevice }, use) => {
    const [owner, first, second] = await Promise.all([
      createDevice('Kite', OPTIONS),
      createDevice('Wren', OPTIONS),
      createDevice('Lark', OPTIONS),
    ]);
    await owner.enterCode(await first.createCode(), 'Without name');
    await Promise.all([owner.openPairedChat(), first.openPairedChat()]);
    await owner.tap('Back');
    await second.enterCode(await owner.createCode('Without name'));
    await Promise.all([owner.openPairedChat(), second.openPairedChat()]);
    await Promise.all([owner, first, second].map((device) => device.tap('Back')));
    await use({ owner, first, second });
  },
});

/** From Chats. Returns what Contact details shows of the contact: name, fingerprints and avatar. */
async function readIdentifiers(device: Device): Promise<string[]> {
  await device.openChat('Anonymous');
  await device.tap('Chat menu', 'Safety fingerprint');
  const fingerprints = await Promise.all(
    ['safety', 'own-device', 'peer-device'].map((kind) =>
      device.getTestId(`${kind}-fingerprint`).innerText(),
    ),
  );
  const name = device.getText(/^Anonymous · /);
  const avatarPath = name.locator('..').locator('svg path').first();
  return [await name.innerText(), (await avatarPath.getAttribute('d'))!, ...fingerprints];
}

/** The rows that name the identity whose fingerprint is `fingerprint`. */
function findRows(tables: Record<string, RelayRow[]>, fingerprint: string) {
  const idPrefix = fingerprint.replace(/\s/g, '');
  return Object.entries(tables).flatMap(([table, rows]) =>
    rows
      .filter((row) => Object.values(row).some((value) => String(value).startsWith(idPrefix)))
      .map((row) => ({ table, row })),
  );
}

/** A text counts in any column. A number is a time or a counter, and counts in its own column. */
function listValues(rows: ReturnType<typeof findRows>): string[] {
  return rows.flatMap(({ table, row }) =>
    Object.entries(row)
      .filter(([column, value]) => value !== null && !SHARED_COLUMNS.test(column))
      .map(([column, value]) =>
        typeof value === 'string' ? value : `${table}.${column}=${value}`,
      ),
  );
}

/** From Chats. */
async function readOwnFingerprint(owner: Device, contactName: string): Promise<string> {
  await owner.openChat(contactName);
  await owner.tap('Chat menu', 'Safety fingerprint');
  await expect(owner.getText('Under an alias')).toBeVisible();
  const fingerprint = await owner.getTestId('own-device-fingerprint').innerText();
  await owner.tap('Back', 'Back');
  return fingerprint;
}

test('two anonymous contacts of one phone share no identifier on their screens', async ({
  phones: { owner, first, second },
}) => {
  await owner.tap('Settings');
  const deviceFingerprint = await owner.getTestId('device-fingerprint').innerText();

  const identifiers = [...(await readIdentifiers(first)), ...(await readIdentifiers(second))];

  expect([...new Set(identifiers)]).toEqual(identifiers);
  expect(identifiers).not.toContain(deviceFingerprint);
});

test('two aliases of one phone share no identifier in any relay row', async ({
  phones: { owner, first, second },
  relayUrl,
}) => {
  const fingerprints = [
    await readOwnFingerprint(owner, 'Wren'),
    await readOwnFingerprint(owner, 'Lark'),
  ];
  // The owner then receives from both at once, so its two receipts wait on the relay together.
  await owner.kill();
  for (const peer of [first, second]) {
    await peer.openChat('Anonymous');
    await peer.send('Hello');
    await expect(peer.getStatusIcon('Hello', 'Sent')).toBeVisible();
    await peer.kill();
  }
  await owner.launch();
  for (const name of ['Wren', 'Lark']) {
    await owner.openChat(name);
    await sendFile(owner, 'Document', createDocument('notes.txt', 'Notes'));
    await expect(owner.getStatusIcon('notes.txt', 'Sent')).toBeVisible();
    await owner.tap('Back');
  }

  const tables = await fetchRows(relayUrl);

  const [firstRows, secondRows] = fingerprints.map((value) => findRows(tables, value));
  for (const rows of [firstRows!, secondRows!]) {
    const tableNames = new Set(rows.map(({ table }) => table));
    expect(tableNames).toEqual(new Set(['codes', 'envelopes', 'media', 'pairings', 'push_tokens']));
    expect(JSON.stringify(rows)).not.toContain('Kite');
  }
  const firstValues = new Set(listValues(firstRows!));
  expect(listValues(secondRows!).filter((value) => firstValues.has(value))).toEqual([]);
});

test('all identities share one WebSocket', async ({ phones: { owner, first, second } }) => {
  owner.requestedUrls.length = 0;
  await owner.launch();

  for (const peer of [first, second]) {
    await peer.openChat('Anonymous');
    await peer.send('Hello');
    await expect(peer.getStatusIcon('Hello', 'Delivered')).toBeVisible();
  }

  expect(owner.requestedUrls.filter((url) => url.includes('/socket.io/'))).toHaveLength(1);
});
