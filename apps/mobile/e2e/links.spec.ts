import { expect, test } from './harness/fixtures';

const LINK_URL = 'https://example.org/meeting';

test('a link is requested only after its address is shown and confirmed', async ({
  pair: { initiator, joiner },
}) => {
  const context = joiner.page.context();
  await context.route(LINK_URL, (route) => route.fulfill({ body: 'The linked page' }));
  await initiator.sendUntilRead(`Details at ${LINK_URL}`, joiner);

  await joiner.tap(LINK_URL);
  await expect(joiner.getSheet('Open this link?')).toContainText(LINK_URL);
  expect([...initiator.requestedUrls, ...joiner.requestedUrls].join()).not.toContain('example.org');

  const openedPage = context.waitForEvent('page');
  await joiner.tap('Open link');
  await expect(await openedPage).toHaveURL(LINK_URL);
});

test('the sheet leads with the real host of a disguised link, and opens that', async ({
  pair: { initiator, joiner },
}) => {
  const typedUrl = 'https://bank.example.org@other.example.net/x';
  const context = joiner.page.context();
  await context.route('https://other.example.net/x', (route) => route.fulfill({ body: 'Page' }));
  await initiator.sendUntilRead(typedUrl, joiner);

  await joiner.tap(typedUrl);
  await expect(joiner.getText('other.example.net')).toBeVisible();
  await expect(joiner.getSheet('Open this link?')).not.toContainText('bank.example.org');

  const openedPage = context.waitForEvent('page');
  await joiner.tap('Open anyway');
  await expect(await openedPage).toHaveURL('https://other.example.net/x');
});

test('a host with lookalike letters is shown as punycode, with a warning', async ({
  pair: { initiator, joiner },
}) => {
  const typedUrl = 'https://\u0435\u0445\u0430mple.com';
  await initiator.sendUntilRead(typedUrl, joiner);

  await joiner.tap(typedUrl);

  await expect(joiner.getText('xn--mple-43d3a6i.com')).toBeVisible();
  await expect(joiner.getText(/can imitate another site/)).toBeVisible();
});
