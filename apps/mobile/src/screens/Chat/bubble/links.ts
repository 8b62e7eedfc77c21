import { find } from 'linkifyjs';
import { removeBidiControls } from '../../../model/text';

export interface TextSegment {
  text: string;
  /** An http or https address. Null for plain text. */
  url: string | null;
}

export function splitLinks(text: string): TextSegment[] {
  const links = find(text, 'url', { defaultProtocol: 'https' }).filter((link) =>
    /^https?:\/\//i.test(link.href),
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of links) {
    segments.push({ text: text.slice(offset, link.start), url: null });
    segments.push({ text: link.value, url: removeBidiControls(link.href) });
    offset = link.end;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}
