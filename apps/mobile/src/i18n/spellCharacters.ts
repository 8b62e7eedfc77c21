import { joinPhrases } from './format';

/** "K 7 Q M, 4 X W D": the label by which a screen reader spells a code or a fingerprint. */
export function spellCharacters(text: string): string {
  const groups = text.toUpperCase().match(/.{1,4}/g) ?? [];
  return joinPhrases(groups.map((group) => [...group].join(' ')));
}
