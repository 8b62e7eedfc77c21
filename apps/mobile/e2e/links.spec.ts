import { expect, test } from './harness/fixtures';

const LINK_URL = 'https://example.org/meeting';

test('a link is requested only after its address is shown and confirmed', async ({
  pair: { kite, wren },
}) => {
  const context = wren.page.context();
  await context.route(LINK_URL, (route) => route.fulfill({ body: 'The linked page' }));
  await kite.sendUntilRead(`Details at ${LINK_URL}`, wren);

  await wren.tap(LINK_URL);
  await expect(wren.getSheet('Open this link?')).toContainText(LINK_URL);
  expect([...kite.requestedUrls, ...wren.requestedUrls].join()).not.toContain('example.org');

  const openedPage = context.waitForEvent('page');
  await wren.tap('Open link');
  await expect(await openedPage).toHaveURL(LINK_URL);
});
