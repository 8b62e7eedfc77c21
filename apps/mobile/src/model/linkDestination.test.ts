import { URL } from 'node:url';

import fc from 'fast-check';

import { parseLinkDestination } from './linkDestination';

describe('parseLinkDestination', () => {
  it.each([
    ['mixes Cyrillic and Latin', 'https://\u0435\u0445\u0430mple.com', 'xn--mple-43d3a6i.com'],
    ['has only Cyrillic lookalikes', 'https://аррӏе.com', 'xn--80ak6aa92e.com'],
    ['is typed as punycode', 'https://xn--80ak6aa92e.com', 'xn--80ak6aa92e.com'],
    ['has a dotless i', 'https://ma\u0131l.example', 'xn--mal-kua.example'],
  ])('shows punycode and a warning for a host that %s', (_name, url, displayHost) => {
    expect(parseLinkDestination(url)).toMatchObject({ displayHost, warnings: ['lookalikeHost'] });
  });

  it.each([
    'example.org',
    'grüne-wiese.example.org',
    'пример.рф',
    '例え.jp',
    'ελλάδα.gr',
    '10.0.0.1',
  ])('shows %s as it is, without a warning', (displayHost) => {
    expect(parseLinkDestination(`https://${displayHost}/`)).toMatchObject({
      displayHost,
      warnings: [],
    });
  });

  it('opens an international name by its punycode', () => {
    expect(parseLinkDestination('HTTPS://Grüne-Wiese.example.org:8443/a?b#c').url).toBe(
      'https://xn--grne-wiese-beb.example.org:8443/a?b#c',
    );
  });

  it('uses the host after the user info, and removes the user info', () => {
    expect(parseLinkDestination('https://bank.example.org@other.example.net/x')).toEqual({
      url: 'https://other.example.net/x',
      displayHost: 'other.example.net',
      warnings: ['userInfo'],
    });
  });

  it.each(['/', '\\', '?', '#'])('parses an @ after %s as part of the path', (separator) => {
    const destination = parseLinkDestination(`https://example.org${separator}x@example.net`);

    expect(destination).toMatchObject({ displayHost: 'example.org', warnings: [] });
  });

  it.each(['https://', 'https://a%2Fb.example', 'https://a\uFF0Fb.example', 'ftp://example.org'])(
    'refuses %s',
    (url) => expect(parseLinkDestination(url)).toBeNull(),
  );

  it.each(['010.0.0.1', '10.1', '0xa.0.0.1', '167772161', '10.0.0.0x1'])(
    'refuses %s, which browsers read as another IPv4 address',
    (host) => expect(parseLinkDestination(`https://${host}/`)).toBeNull(),
  );

  it('opens the host that a WHATWG parser reads in the typed address', () => {
    const parts = [
      'a.example',
      'b',
      'ü',
      'ß',
      'Ａ',
      '\u0430',
      '\u00AD',
      '。',
      ':80',
      ...'@/\\?#:.',
    ];
    const urls = fc
      .array(fc.constantFrom(...parts), { maxLength: 6 })
      .map((authority) => `https://x${authority.join('')}`);

    fc.assert(
      fc.property(urls, (url) => {
        const destination = parseLinkDestination(url);
        fc.pre(destination !== null);
        expect(new URL(destination.url).host).toBe(new URL(url).host);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
