import type { Contact } from './contact';
import { foldLookalikes } from './lookalikes';

export const MIN_SUFFIX_LENGTH = 4;
const SUFFIX_LENGTHS = [MIN_SUFFIX_LENGTH, 8, 12, 16];

/** Lower case, so that it equals the skeleton of no name. */
const ANONYMOUS_SKELETON = 'anonymous';

/**
 * A separator and characters of a fingerprint, as in the app's own labels. They count at either
 * end, because right-to-left text and direction marks reverse the displayed order.
 */
const IMITATED_SUFFIX = /[^A-Z0-9\s]\s*([0-9A-F]{4})+$|^([0-9A-F]{4})+\s*[^A-Z0-9\s]/;

/** Persian, Urdu and Kurdish letters that are drawn like the Arabic letter heh. */
const HEH_VARIANTS = /[\u06BE\u06C1\u06D5]/g;
const HEH = '\u0647';
const TATWEEL = /\u0640/g;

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
    .replace(TATWEEL, '')
    .replace(HEH_VARIANTS, HEH)
    .replace(/[1L]/g, 'I')
    .replace(/0/g, 'O');
}

function getSkeleton({ localName, nickname }: Contact, labelSkeletons: string[]): string {
  const name = localName ?? nickname;
  if (name === null) return ANONYMOUS_SKELETON;
  const skeleton = computeSkeleton(name);
  return labelSkeletons.some((label) => skeleton.includes(label)) ? ANONYMOUS_SKELETON : skeleton;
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
 * Gives a `nameSuffix` to each contact whose name looks like another's, or like one of
 * `anonymousLabels`, so a label always ends in its own fingerprint. An unchanged contact is returned
 * as the same object.
 */
export function distinguishNames(
  contacts: Iterable<Contact>,
  anonymousLabels: string[],
): Contact[] {
  const labelSkeletons = anonymousLabels.map(computeSkeleton);
  const entries = Array.from(contacts, (contact) => ({
    contact,
    skeleton: getSkeleton(contact, labelSkeletons),
  }));
  // Among equal skeletons, the fingerprints with the longest common prefix become adjacent.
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
