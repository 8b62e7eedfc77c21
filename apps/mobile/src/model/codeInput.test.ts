import { hasAmbiguousCharacter, parseCodeInput } from './codeInput';

/** What the released app shares. */
const createReleasedSentence = (code) =>
  `Pair with me on Mayfly using the code ${code}. It works once, for 10 minutes.`;

describe('parseCodeInput', () => {
  it.each([
    'k7qm-4xwd',
    ' K7QM 4XWD\n',
    'k 7 q m 4 x w d',
    'K7QM–4XWD',
    'Ｋ７ＱＭ４ＸＷＤ',
    '\u200FK7QM\u200B-4XWD',
    createReleasedSentence('K7QM-4XWD'),
    `Jean-Marc: ${createReleasedSentence('K7QM-4XWD')}`,
    'hey there, k7qm4xwd is the one',
    'the code they sent: K7QM-4XWD',
    'code: K7QM - 4XWD',
    'my well-kept code is k7qm-4xwd',
    '我的代码是K7QM-4XWD请输入',
    '码K7QM-4XWD',
    'コードは「Ｋ７ＱＭー４ＸＷＤ」です',
    'الرمز،\u2066K٧QM-٤XWD\u2069؟',
    'мойкодk7qm-4xwdвведите',
    'код №K7QM-4XWD',
    'tucódigoK7QM-4XWDgracias',
    'usa este k7qm-4xwd para entrar',
    'UNA PREGUNTA: ESTE K7QM-4XWD SIRVE?',
    'K7QM-4XWD, again: K7QM 4XWD',
  ])('finds the code in %j', (input) => {
    expect(parseCodeInput(input)).toEqual({ kind: 'code', code: 'K7QM4XWD' });
  });

  it.each([
    ['Code: HAVR CZX2', 'HAVRCZX2'],
    ['use KHQM 4XWD when ready', 'KHQM4XWD'],
    [createReleasedSentence('ABCD-EFGH'), 'ABCDEFGH'],
    ['SATURDAY: ABCD-EFGH', 'ABCDEFGH'],
    ['СЕКРЕТКА: ABCD-EFGH', 'ABCDEFGH'],
    ['the code is abcd-efgh', 'ABCDEFGH'],
  ])('distinguishes the code from the words in %j', (input, code) => {
    expect(parseCodeInput(input)).toEqual({ kind: 'code', code });
  });

  it.each([
    ['not K7QM-4XWD but HAVR-CZX2', ['K7QM4XWD', 'HAVRCZX2']],
    ['use khqm 4xwd when ready', ['KHQM4XWD', '4XWDWHEN']],
  ])('offers every code that fits %j', (input, codes) => {
    expect(parseCodeInput(input)).toEqual({ kind: 'severalCodes', codes });
  });

  it.each([
    'see you when they land',
    'Jean-Marc: hello',
    'встретимся завтра',
    'una pregunta para ustedes',
  ])('finds no code in %j', (input) => {
    expect(parseCodeInput(input)).toEqual({ kind: 'noCode' });
  });

  it.each([
    ['Persian digits', 'K۷M۴-P۹X۲'],
    ['Devanagari digits', 'K७M४-P९X२'],
    ['Cyrillic letters', 'К7М4-Р9Х2'],
    ['Greek letters', 'Κ7Μ4-Ρ9Χ2'],
    ['Cyrillic letters in a sentence', 'Вот мой код: К7М4-Р9Х2'],
  ])('reads %s', (_name, input) => {
    expect(parseCodeInput(input)).toEqual({ kind: 'code', code: 'K7M4P9X2' });
  });

  it.each(['Ж', 'ب', 'é'])('names the letter %s', (character) => {
    expect(parseCodeInput(`K7${character}`)).toEqual({ kind: 'unknownCharacter', character });
  });

  it('keeps a mistyped code from a sentence', () => {
    expect(parseCodeInput('the code is K7QM-4XW0')).toEqual({ kind: 'code', code: 'K7QM4XW0' });
  });

  it('ignores a ninth character', () => {
    expect(parseCodeInput('K7QM-4XWDA')).toEqual({ kind: 'code', code: 'K7QM4XWD' });
  });
});

it.each(['0', 'o', '1', 'I', '۰'])('flags the ambiguous character %s', (character) => {
  expect(hasAmbiguousCharacter(parseCodeInput(`K7Q${character}`).code)).toBe(true);
});
