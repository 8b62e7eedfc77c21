import { sortContacts } from './contact';

it('sorts the most recently active contact first', () => {
  const older = { lastActivityAt: 1, pairedAt: 1 };
  const newer = { lastActivityAt: 2, pairedAt: 0 };

  expect(sortContacts([older, newer])).toEqual([newer, older]);
});
