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

  it('leaves a right-to-left override out of the address', () => {
    expect(listUrls('https://example.org/\u202Egpj.exe').join()).not.toContain('\u202E');
  });
});
