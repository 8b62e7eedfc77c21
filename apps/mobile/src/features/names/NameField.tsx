import { plural, t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/controls/TextField';
import { formatNumber } from '../../i18n/format';
import {
  countGraphemes,
  isNicknameTooLong,
  MAX_NICKNAME_LENGTH,
  normalizeNickname,
} from '../../model/nickname';

/** A nickname or private name, with its length counter. Long input is flagged, never truncated. */
export function NameField({
  value,
  error,
  ...props
}: TextFieldProps & { value: string }): ReactNode {
  const length = countGraphemes(normalizeNickname(value) ?? '');
  const lengthError =
    length > MAX_NICKNAME_LENGTH
      ? plural(MAX_NICKNAME_LENGTH, {
          one: 'Use # character or fewer.',
          other: 'Use # characters or fewer.',
        })
      : t`This name is too long. Try fewer emoji.`;
  return (
    <TextField
      {...props}
      value={value}
      counter={`${formatNumber(length)}/${formatNumber(MAX_NICKNAME_LENGTH)}`}
      error={isNicknameTooLong(value) ? lengthError : error}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
