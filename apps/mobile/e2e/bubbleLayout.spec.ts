import type { Locator } from '@playwright/test';
import { expect, test } from './harness/fixtures';

async function getBox(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { left: x, top: y, right: x + width, bottom: y + height };
}

test('the footer of a short text is beside it', async ({ pair: { initiator } }) => {
  await initiator.setTimer('1 hour');
  await initiator.send('Just left.');

  const text = await getBox(initiator.getText('Just left.'));
  const countdown = await getBox(initiator.getBubble('Just left.').getByTestId('countdown'));

  expect(countdown.left).toBeGreaterThan(text.right);
  expect(countdown.top).toBeLessThan(text.bottom);
});

test('the toast is above the composer', async ({ pair: { initiator } }) => {
  await initiator.setTimer('1 hour');
  await initiator.send('Just left.');
  await initiator.longPress('Just left.');

  await initiator.tap('Copy');

  const toast = await getBox(initiator.page.getByRole('status'));
  const input = await getBox(initiator.getField('Message'));
  expect(input.top - toast.bottom).toBeGreaterThan(0);
  expect(input.top - toast.bottom).toBeLessThan(60);
});
