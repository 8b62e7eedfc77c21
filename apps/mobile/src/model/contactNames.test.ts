import { ANONYMOUS_LABELS, getContactName } from '../i18n/contactName';
import { distinguishNames } from './contactNames';
import { removeBidiControls } from './text';

const FINGERPRINTS = ['3fa907c2e81b5d64a0f7', '7c02e81b5d64a0f73fa9'];

const createContacts = (nicknames, fingerprints = FINGERPRINTS) =>
  nicknames.map((nickname, index) => ({
    nickname,
    localName: null,
    fingerprint: fingerprints[index],
  }));

const listNames = (contacts) =>
  distinguishNames(contacts, ANONYMOUS_LABELS).map((contact) =>
    removeBidiControls(getContactName(contact)),
  );

it('returns contacts with distinct names as they are', () => {
  const contacts = createContacts(['Kite', 'Class of 2024']);

  expect(distinguishNames(contacts, ANONYMOUS_LABELS)[1]).toBe(contacts[1]);
});

it.each(['Kite', 'kite', 'Kit\u0435', 'Ki\u200Bte', 'Klte'])(
  'distinguishes %j from Kite',
  (nickname) => {
    expect(listNames(createContacts(['Kite', nickname]))).toEqual([
      'Kite · 3fa9',
      `${nickname} · 7c02`,
    ]);
  },
);

it.each(['Anonymous · 3fa9', '\u0410nonymous \u1427 3fa9'])(
  'marks the imitation %j',
  (nickname) => {
    expect(listNames(createContacts([null, nickname]))).toEqual([
      'Anonymous · 3fa9',
      `${nickname} · 7c02`,
    ]);
  },
);

it.each([
  'Anónimo',
  'ANONIMO',
  'Аноним',
  'Aнoним',
  'مجهول',
  'مجـهـول',
  'مج\u06BEول',
  '\uFEE3\uFEA0\uFEEC\uFEEE\uFEDD',
  '7c02 مجهول',
])('marks %j, the anonymous label of another language', (nickname) => {
  expect(listNames(createContacts([nickname]))).toEqual([`${nickname} · 3fa9`]);
});

it('marks a nickname that shows a suffix last by running right to left', () => {
  const nickname = '\u200F7c02 · \u200FKite';

  expect(listNames(createContacts([nickname]))).toEqual([`${nickname} · 3fa9`]);
});

it('marks a nickname that imitates a suffix', () => {
  expect(listNames(createContacts(['Kite • 7c02']))).toEqual(['Kite • 7c02 · 3fa9']);
});

it('marks a nickname that equals a private name', () => {
  const [first, second] = createContacts(['Kite', 'Editor']);

  expect(listNames([{ ...first, localName: 'Editor' }, second])[1]).toBe('Editor · 7c02');
});

it('lengthens suffixes that are equal', () => {
  const contacts = createContacts([null, null], [FINGERPRINTS[0], `3fa9${'0'.repeat(16)}`]);

  expect(listNames(contacts)).toEqual(['Anonymous · 3fa907c2', 'Anonymous · 3fa90000']);
});

it('removes the suffix once the other contact is removed', () => {
  const [remainingContact] = distinguishNames(createContacts(['Kite', 'Kite']), ANONYMOUS_LABELS);

  expect(listNames([remainingContact])).toEqual(['Kite']);
});
