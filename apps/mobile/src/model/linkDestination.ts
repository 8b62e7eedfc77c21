// Parses a link's destination. React Native's `URL` is unsuitable: it has no IDNA, and it reads the
// host of `https://a.example/x@b.example` as `b.example`.

import { toASCII, toUnicode } from 'tr46';

export type LinkWarning = 'lookalikeHost' | 'userInfo';

export interface LinkDestination {
  /** The address to open. Its host is ASCII and it has no user info, so all parsers agree on it. */
  url: string;
  /** In Unicode, or in punycode if its letters can imitate another name. */
  displayHost: string;
  warnings: LinkWarning[];
}

/** As in browsers, a backslash ends the authority, and the last `@` in it ends the user info. */
const URL_PARTS = /^(https?):\/\/([^/\\?#]*@)?([^/\\?#:@]+)(:\d{1,5})?([/\\?#].*)?$/i;
const ASCII_HOST = /^[\w-]+(\.[\w-]+)*\.?$/;

/** Browsers read a host that ends in a number as IPv4, also in octal, hexadecimal or short form. */
const NUMERIC_HOST = /(^|\.)(\d+|0x[\da-f]*)\.?$/;
const DOTTED_DECIMAL_HOST = /^((0|[1-9]\d{0,2})\.){3}(0|[1-9]\d{0,2})$/;

/** The options of the WHATWG URL Standard. */
const IDNA_OPTIONS = { checkBidi: true, checkJoiners: true };

/** The letters of European languages, without those that are confusable with ASCII: ı, ĸ and ŀ. */
const LATIN_LABEL = /^(?!.*[ıĸŀ])[a-zß-öø-žșț]*$/;
const SINGLE_SCRIPT_LABELS = [
  /^[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}]+$/u,
  /^[\p{scx=Han}\p{scx=Hangul}]+$/u,
  /^\p{sc=Arabic}+$/u,
  /^\p{sc=Cyrillic}+$/u,
  /^\p{sc=Devanagari}+$/u,
  /^\p{sc=Greek}+$/u,
  /^\p{sc=Hebrew}+$/u,
  /^\p{sc=Thai}+$/u,
];
/** Cyrillic and Greek letters that resemble Latin ones, and CJK strokes that resemble a slash. */
const LOOKALIKE_LABEL = /^[асԁеԍһіјкӏморԛѕтԝхуүъьыюҽпгѵѡαγηικνορτυχωϳノ丿〳]+$/;

/** Whether a label is in one script, and is not confusable with a label in another. */
function isUnambiguousLabel(label: string): boolean {
  const letters = label.replace(/[\d_-]/g, '');
  if (LATIN_LABEL.test(letters)) return true;
  const hasOneScript = SINGLE_SCRIPT_LABELS.some((pattern) => pattern.test(letters));
  return hasOneScript && !LOOKALIKE_LABEL.test(letters);
}

/** Returns null if `typedUrl` has no valid host. */
export function parseLinkDestination(typedUrl: string): LinkDestination | null {
  const [, scheme = '', userInfo, typedHost = '', port = '', path = ''] =
    URL_PARTS.exec(typedUrl) ?? [];
  const asciiHost = toASCII(typedHost, IDNA_OPTIONS);
  if (!asciiHost || !ASCII_HOST.test(asciiHost)) return null;
  if (NUMERIC_HOST.test(asciiHost) && !DOTTED_DECIMAL_HOST.test(asciiHost)) return null;

  const unicodeHost = toUnicode(asciiHost, IDNA_OPTIONS).domain;
  const isUnambiguous = unicodeHost.split('.').every(isUnambiguousLabel);
  const warnings: LinkWarning[] = [];
  if (!isUnambiguous) warnings.push('lookalikeHost');
  if (userInfo) warnings.push('userInfo');
  return {
    url: `${scheme.toLowerCase()}://${asciiHost}${port}${path.replace(/^\\/, '/')}`,
    displayHost: isUnambiguous ? unicodeHost : asciiHost,
    warnings,
  };
}
