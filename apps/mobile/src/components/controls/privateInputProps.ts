import type { TextInputProps } from 'react-native';

/**
 * Spread on every TextInput. Without autocorrection and spell checking, iOS adds nothing to its
 * keyboard dictionary and Android asks the keyboard for no suggestions. Only `MessageInput` can
 * override that, with the user's setting.
 */
export const PRIVATE_INPUT_PROPS = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
} satisfies TextInputProps;
