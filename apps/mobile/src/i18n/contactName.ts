import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Contact } from '../model/contact';
import { MIN_SUFFIX_LENGTH } from '../model/contactNames';
import { isolateBidi } from '../model/text';
import { translateIntoEveryLanguage } from './locale';

const ANONYMOUS_LABEL = msg({
  message: 'Anonymous',
  comment: 'Stands for the name of a contact who has none',
});

export interface ContactNameParts {
  name: string;
  /** The start of the safety fingerprint. It tells contacts apart, so it is never truncated. */
  suffix: string | null;
}

/** "Anonymous" in every shipped language, since the user can change the language at any time. */
export const ANONYMOUS_LABELS = translateIntoEveryLanguage(ANONYMOUS_LABEL);

export function getContactNameParts(contact: Contact): ContactNameParts {
  const name = contact.localName ?? contact.nickname;
  if (name === null) {
    const suffix = contact.nameSuffix ?? contact.fingerprint.slice(0, MIN_SUFFIX_LENGTH);
    return { name: i18n._(ANONYMOUS_LABEL), suffix };
  }
  if (contact.nameSuffix === undefined) return { name, suffix: null };
  return { name: isolateBidi(name), suffix: contact.nameSuffix };
}

/** "Kite", "Kite · 3fa9" or "Anonymous · 7c02". */
export function getContactName(contact: Contact): string {
  const { name, suffix } = getContactNameParts(contact);
  return suffix === null ? name : `${name} · ${suffix}`;
}
