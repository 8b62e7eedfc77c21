import { t } from '@lingui/core/macro';
import { isRightToLeft } from '../../i18n/locale';
import { formatCode } from '../../model/pairingCode';
import { isolateBidi } from '../../model/text';

/** Without a nickname it is the code alone, because a sentence would reveal the user's language. */
export function getSharedCodeText(rawCode: string, nickname: string | null): string {
  if (nickname === null) return formatCode(rawCode);
  // A right-to-left sentence would swap the groups of a code such as "2345-ABCD".
  const code = isRightToLeft() ? isolateBidi(formatCode(rawCode)) : formatCode(rawCode);
  return t`Pair with me on Mayfly using the code ${code}. It works once, for 10 minutes.`;
}

/** Without a nickname it is the link alone, because a sentence would reveal the user's language. */
export function getSharedInvitationText(link: string, nickname: string | null): string {
  if (nickname === null) return link;
  const instruction = t`Pair with me on Mayfly. Open this link, or paste this message into Enter code. It works once.`;
  // As its own paragraph the link runs left to right, without bidi controls that other apps would include in it.
  return `${instruction}\n\n${link}`;
}
