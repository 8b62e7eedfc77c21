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
