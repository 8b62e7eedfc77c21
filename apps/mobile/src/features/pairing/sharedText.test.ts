import fc from 'fast-check';
import { activateLocale } from '../../i18n/locale';
import { parseCodeInput } from '../../model/codeInput';
import { createInvitationLink, findPairingOffer } from '../../model/invitation';
import { LANGUAGES, resolveLocale } from '../../model/language';
import { CODE_CHARACTER, formatCode } from '../../model/pairingCode';
import { getSharedCodeText, getSharedInvitationText } from './sharedText';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

const ARABIC_INDIC_ZERO = 0x660;
const FULL_WIDTH_OFFSET = 0xfee0;
const CYRILLIC_LOOKALIKES = {
  A: 'А',
  B: 'В',
  C: 'С',
  E: 'Е',
  H: 'Н',
  K: 'К',
  M: 'М',
  P: 'Р',
  T: 'Т',
  X: 'Х',
  Y: 'У',
};

const codes = fc.stringMatching(new RegExp(`^${CODE_CHARACTER}{8}$`));
const invitations = fc.record({
  secret: fc.stringMatching(/^[0-9a-f]{32}$/),
  initiatorId: fc.stringMatching(/^[0-9a-f]{64}$/),
  nickname: fc.constantFrom(null, 'Kite', 'ليلى'),
});

/** What a keyboard or another app can make of ASCII text. */
const transcriptions = fc.constantFrom(
  (text) => text,
  (text) => text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit))),
  (text) =>
    text.replace(/./g, (item) => String.fromCharCode(item.charCodeAt(0) + FULL_WIDTH_OFFSET)),
  (text) => text.replace(/[A-Z]/g, (letter) => CYRILLIC_LOOKALIKES[letter] ?? letter),
  (text) => [...text].join('\u200E'),
);

/** Many of the words have 4 or 8 letters, all of them in the code alphabet or lookalikes. */
const sentences = fc
  .array(
    fc.constantFrom(
      ...['when', 'they', 'Saturday', 'THURSDAY', 'well-kept', 'Jean-Marc', '10'],
      ...['este', 'PARA', 'pregunta', 'RESPUESTA', 'PALABRAS', 'código'],
      ...['мама', 'ВЕРА', 'секретка', 'код', 'الرمز', '١٠', '代码', 'รหัส'],
    ),
    { maxLength: 6 },
  )
  .map((words) => words.join(' '));
const delimiters = fc.constantFrom(
  ' ',
  '\n',
  ': ',
  '،',
  '؟',
  '。',
  '「',
  '«',
  '是',
  'ب',
  ' \u2066',
  '\u200F ',
);

/** Functions that put their argument into a sentence. */
const embeddings = fc.tuple(sentences, delimiters, delimiters, sentences).map(
  ([before, opening, closing, after]) =>
    (text) =>
      before + opening + text + closing + after,
);

function activateLanguage(language) {
  activateLocale(
    resolveLocale(language, { languageCodes: [], regionCode: 'EG', uses24HourClock: true }),
  );
}

describe.each(LANGUAGES)('in the language %s', (language) => {
  beforeEach(() => activateLanguage(language));

  it('finds the code in the shared sentence', () => {
    const property = fc.property(codes, (code) => {
      expect(parseCodeInput(getSharedCodeText(code, 'Kite'))).toEqual({ kind: 'code', code });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds the invitation in the shared message', () => {
    const property = fc.property(invitations, (invitation) => {
      const text = getSharedInvitationText(createInvitationLink(invitation), 'Kite');
      expect(findPairingOffer(text)).toEqual(invitation);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('shares only the code when there is no nickname', () => {
    expect(getSharedCodeText('K7QM4XWD', null)).toBe('K7QM-4XWD');
  });

  it('shares only the link when there is no nickname', () => {
    expect(getSharedInvitationText('mayfly://invite/abc', null)).toBe('mayfly://invite/abc');
  });
});

it('isolates the code in an Arabic sentence, and keeps its Latin digits', () => {
  activateLanguage('ar');

  expect(getSharedCodeText('2345ABCD', 'Kite')).toMatch(
    /^\p{Script=Arabic}.*\u20682345-ABCD\u2069/u,
  );
});

it('finds a transcribed code among words of any language', () => {
  const property = fc.property(codes, transcriptions, embeddings, (code, transcribe, embed) => {
    expect(parseCodeInput(embed(transcribe(formatCode(code))))).toEqual({ kind: 'code', code });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('finds a transcribed link among words of any language', () => {
  const property = fc.property(
    invitations,
    transcriptions,
    embeddings,
    (invitation, transcribe, embed) => {
      expect(findPairingOffer(embed(transcribe(createInvitationLink(invitation))))).toEqual(
        invitation,
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
