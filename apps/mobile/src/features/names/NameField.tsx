import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/controls/TextField';
import {
  countGraphemes,
  isNicknameTooLong,
  MAX_NICKNAME_LENGTH,
  normalizeNickname,
} from '../../model/nickname';

/** A nickname or private name, with its length counter. Long input is flagged, never cut. */
export function NameField({
  value,
  error,
  ...props
}: TextFieldProps & { value: string }): ReactNode {
  const length = countGraphemes(normalizeNickname(value) ?? '');
  const lengthError =
    length > MAX_NICKNAME_LENGTH
      ? `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`
      : 'This name is too long. Try fewer emoji.';
  return (
    <TextField
      {...props}
      value={value}
      counter={`${length}/${MAX_NICKNAME_LENGTH}`}
      error={isNicknameTooLong(value) ? lengthError : error}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
