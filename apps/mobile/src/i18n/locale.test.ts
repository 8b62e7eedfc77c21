import { t } from '@lingui/core/macro';
import { messages as arabicMessages } from './generated/ar';

it.each(['\\u202e', 'C:\\x41'])(
  "leaves the escape sequence in the user's text %s undecoded",
  (name) => {
    expect(t`Remove ${name}?`).toBe(`Remove ${name}?`);
  },
);

// Android ignores `writingDirection`, and takes a paragraph's direction from its first letter.
it('has no Arabic message whose first letter makes it left to right', () => {
  const leadingTexts = Object.values(arabicMessages).map((tokens) => tokens[0]);
  const translatedTexts = leadingTexts.filter((text) => /\p{Script=Arabic}/u.test(text));

  expect(translatedTexts.filter((text) => /^[^\p{L}\u200f]*[a-z]/iu.test(text))).toEqual([]);
});
