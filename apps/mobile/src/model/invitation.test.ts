import vectors from '../../test/fixtures/invitationVectors.json';
import { createInvitationLink, findInvitation } from './invitation';

const { link, nickname } = vectors;
const invitation = { secret: vectors.secretHex, initiatorId: vectors.creatorId, nickname };

it('builds the link of the test vector', () => {
  expect(createInvitationLink(invitation)).toBe(link);
});

it.each([null, 'ليلى', 'Harbour desk ⚓👨‍👩‍👧‍👦', 'a&b=c#d/e'])('encodes the nickname %j', (name) => {
  const foundInvitation = findInvitation(createInvitationLink({ ...invitation, nickname: name }));

  expect(foundInvitation).toEqual({ ...invitation, nickname: name });
});

it('sanitizes the nickname', () => {
  const foundInvitation = findInvitation(
    createInvitationLink({ ...invitation, nickname: 'Ki\u202Ete\n' }),
  );

  expect(foundInvitation.nickname).toBe('Kite');
});

it.each([
  [
    'the released app’s message',
    `Pair with me on Mayfly. Open this link, or paste this message into Enter code. It works once.\n\n${link}`,
  ],
  ['a sentence', `Jean-Marc: use ${link} when ready.`],
  ['brackets', `(<${link}>)`],
  ['words without spaces', `open${link}please`],
  ['Chinese text', `请打开${link}。谢谢`],
  ['bidi isolates', `افتح \u2066${link}\u2069، شكرًا`],
  ['upper case', link.toUpperCase()],
  ['wrapped lines', `${link.slice(0, 60)}\r\n${link.slice(60)}\r\nregards`],
  ['text with invisible break points', `${link.slice(0, 40)}\u200B${link.slice(40)}`],
  ['text that has a damaged link first', `${link.slice(0, 50)}… sorry: ${link}`],
])('finds the link in %s', (_name, text) => {
  expect(findInvitation(text)).toEqual(invitation);
});

it.each([
  ['truncated', link.slice(0, -8)],
  ['altered', `${link.slice(0, 30)}zz${link.slice(32)}`],
  ['empty', 'mayfly://invite/'],
])('reports a link that is %s as damaged', (_name, text) => {
  expect(findInvitation(text)).toBe('damaged');
});

it('finds nothing in other text', () => {
  expect(findInvitation('https://example.com/invite/abc')).toBeNull();
});
