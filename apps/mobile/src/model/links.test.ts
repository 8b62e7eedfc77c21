import { splitLinks } from './links';

const listUrls = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

describe('splitLinks', () => {
  it('keeps the text around a link, and punctuation outside it', () => {
    expect(splitLinks('See https://example.org/a?b=1, then call.')).toEqual([
      { text: 'See ', url: null },
      { text: 'https://example.org/a?b=1', url: 'https://example.org/a?b=1' },
      { text: ', then call.', url: null },
    ]);
  });

  it('opens an address without a scheme over https', () => {
    expect(listUrls('example.org/map')).toEqual(['https://example.org/map']);
  });

  it.each([
    'javascript:alert(1)',
    'file:///etc/hosts',
    'ftp://example.org',
    'mailto:kite@example.org',
    'tel:5550100',
  ])('does not link %s', (text) => expect(listUrls(text)).toEqual([]));

  it.each([
    ['请看', 'https://example.org/a', '，谢谢'],
    ['请看', 'https://example.org', '谢谢'],
    ['请看', 'example.org/a', '。'],
    ['«', 'https://example.org/a', '»'],
    ['“', 'https://example.org/a', '”'],
    ['انظر ', 'https://example.org/a', '،نعم'],
    ['See ', 'https://example.org/wiki/中国–東京', '…'],
  ])('finds the link in %s%s%s', (before, link, after) => {
    expect(splitLinks(before + link + after)).toEqual([
      { text: before, url: null },
      { text: link, url: link.startsWith('https') ? link : `https://${link}` },
      { text: after, url: null },
    ]);
  });

  it.each(['notes.md', 'README.MD', 'setup.py', 'photos.2026.zip'])(
    'does not link the file name %s',
    (text) => expect(listUrls(text)).toEqual([]),
  );

  it.each(['https://notes.md', 'www.notes.md', 'notes.md/today', 'grüne-wiese.example.org'])(
    'links %s',
    (text) => expect(listUrls(text)).toHaveLength(1),
  );

  it('leaves a right-to-left override out of the address', () => {
    expect(listUrls('https://example.org/\u202Egpj.exe').join()).not.toContain('\u202E');
  });
});
