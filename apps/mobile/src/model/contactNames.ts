import type { Contact } from './contact';
import { foldLookalikes } from './lookalikes';

const SUFFIX_LENGTHS = [4, 8, 12, 16];
const ANONYMOUS_SKELETON = computeSkeleton('Anonymous');

/** Ends as the app's own labels do: a separator, and characters of a fingerprint. */
const IMITATED_SUFFIX = /[^A-Z0-9\s]\s*([0-9A-F]{4})+$/;

interface NameEntry {
  contact: Contact;
  skeleton: string;
}

function foldName(name: string): string {
  return foldLookalikes(name.normalize('NFKD').replace(/[\p{M}\p{Cf}\u2800]/gu, '')).trim();
}

/** Equal for names that look alike. */
function computeSkeleton(name: string): string {
  return foldName(name)
    .replace(/[\s\p{P}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/[1L]/g, 'I')
    .replace(/0/g, 'O');
}

function getSkeleton({ localName, nickname }: Contact): string {
  const name = localName ?? nickname;
  const skeleton = name === null ? ANONYMOUS_SKELETON : computeSkeleton(name);
  return skeleton.startsWith(ANONYMOUS_SKELETON) ? ANONYMOUS_SKELETON : skeleton;
}

function imitatesLabel({ localName, nickname }: Contact, skeleton: string): boolean {
  if (localName !== null || nickname === null) return false;
  return skeleton === ANONYMOUS_SKELETON || IMITATED_SUFFIX.test(foldName(nickname));
}

/** The shortest start of the fingerprint that none of `others` shares. */
function findSuffix({ fingerprint }: Contact, others: Contact[]): string {
  const suffixes = SUFFIX_LENGTHS.map((length) => fingerprint.slice(0, length));
  const isUnique = (suffix: string) =>
    !others.some((other) => other.fingerprint.startsWith(suffix));
  return suffixes.find(isUnique) ?? fingerprint;
}

/**
 * Gives a `nameSuffix` to each contact whose name looks like another's, or like one of the app's
 * labels, so a label always ends in its own fingerprint. An unchanged contact keeps its identity.
 */
export function distinguishNames(contacts: Iterable<Contact>): Contact[] {
  const entries = Array.from(contacts, (contact) => ({ contact, skeleton: getSkeleton(contact) }));
  // The contacts that are hardest to tell apart become neighbours.
  const getSortKey = (entry: NameEntry) => `${entry.skeleton} ${entry.contact.fingerprint}`;
  const sortedEntries = [...entries].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  const suffixes = new Map(
    sortedEntries.map(({ contact, skeleton }, index) => {
      const lookalikes = [sortedEntries[index - 1], sortedEntries[index + 1]].flatMap((entry) =>
        entry?.skeleton === skeleton ? [entry.contact] : [],
      );
      const needsSuffix = lookalikes.length > 0 || imitatesLabel(contact, skeleton);
      return [contact, needsSuffix ? findSuffix(contact, lookalikes) : undefined];
    }),
  );
  return entries.map(({ contact }) => {
    const nameSuffix = suffixes.get(contact);
    return nameSuffix === contact.nameSuffix ? contact : { ...contact, nameSuffix };
  });
}
