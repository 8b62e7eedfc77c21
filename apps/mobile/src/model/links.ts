import { find } from 'linkifyjs';

import { removeBidiControls } from './text';

export interface TextSegment {
  text: string;
  /** An http or https address, as typed. Null for plain text. */
  url: string | null;
}

/** linkifyjs ends a link at ASCII punctuation only. */
const NON_ASCII_PUNCTUATION =
  /(?!\p{ASCII})[\p{Terminal_Punctuation}\p{Ps}\p{Pe}\p{Pi}\p{Pf}\u2014\u2026]/gu;

// Chinese, Japanese and Thai put no space around a link.
const UNSPACED_WORD_BEFORE_HOST = /^[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Thai}]+(?=\w)/u;
const UNSPACED_LETTER_AFTER_HOST =
  /(\.[a-z]{2,})([\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Thai}])/gu;

/** A name without a scheme, `www.` or path, whose top-level domain is a common file extension. */
const FILE_NAME = /^(?!www\.)[^/]+\.(md|py|rs|sh|so|ps|cab|java|mov|zip)$/i;

/** Replaces what ends a link with spaces. Every offset stays the same. */
function maskLinkTerminators(text: string): string {
  const replaceWithSpaces = (characters: string): string => ' '.repeat(characters.length);
  return text
    .replace(NON_ASCII_PUNCTUATION, replaceWithSpaces)
    .replace(
      UNSPACED_LETTER_AFTER_HOST,
      (_match, domain, letter) => domain + replaceWithSpaces(letter),
    );
}

export function splitLinks(text: string): TextSegment[] {
  const links = find(maskLinkTerminators(text), 'url', { defaultProtocol: 'https' }).filter(
    ({ href, value }) => /^https?:\/\//i.test(href) && !FILE_NAME.test(value),
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { href, value, start, end } of links) {
    const leadingWord = UNSPACED_WORD_BEFORE_HOST.exec(value)?.[0] ?? '';
    const linkStart = start + leadingWord.length;
    const url = removeBidiControls(href.replace(leadingWord, ''));
    segments.push({ text: text.slice(offset, linkStart), url: null });
    segments.push({ text: text.slice(linkStart, end), url });
    offset = end;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}
