import { LANGUAGES } from '../model/language';
import { messages as arabicMessages } from './generated/ar';
import { messages as sourceMessages } from './generated/en';

/** A compiled message is a list of strings and `[name, type, cases]` arguments. */
function listArguments(tokens) {
  return tokens
    .filter(Array.isArray)
    .flatMap(([name, type, cases = {}]) => [
      { name, type, cases },
      ...Object.values(cases).filter(Array.isArray).flatMap(listArguments),
    ]);
}

function listArgumentNames(tokens) {
  return [...new Set(listArguments(tokens).map(({ name }) => name))].sort();
}

/** The categories of the whole numbers that the app can show. */
function listPluralCategories(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))];
}

describe.each(LANGUAGES)('the catalog for %s', (language) => {
  const { messages } = jest.requireActual(`./generated/${language}`);
  const ids = Object.keys(sourceMessages);

  it('has the placeholders of each source message', () => {
    const mismatchedIds = ids.filter(
      (id) =>
        String(listArgumentNames(messages[id])) !== String(listArgumentNames(sourceMessages[id])),
    );

    expect(mismatchedIds.map((id) => messages[id])).toEqual([]);
  });

  it("has each of the language's plural forms", () => {
    const categories = listPluralCategories(language);
    const plurals = ids
      .flatMap((id) => listArguments(messages[id]))
      .filter(({ type }) => type === 'plural');

    expect(plurals).not.toHaveLength(0);
    expect(plurals.filter(({ cases }) => categories.some((name) => !(name in cases)))).toEqual([]);
  });
});

// Android ignores `writingDirection`, and takes a paragraph's direction from its first letter.
it('has no Arabic message whose first letter makes it left to right', () => {
  const leadingTexts = Object.values(arabicMessages).map((tokens) => tokens[0]);
  const translatedTexts = leadingTexts.filter((text) => /\p{Script=Arabic}/u.test(text));

  expect(translatedTexts.filter((text) => /^[^\p{L}\u200f]*[a-z]/iu.test(text))).toEqual([]);
});
