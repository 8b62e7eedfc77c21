import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Fails on a serious or critical axe-core violation. The test continues, to report them all. */
export async function expectAccessible(page: Page, screenName: string): Promise<void> {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const results = await (window as unknown as { axe: typeof axe }).axe.run({
      resultTypes: ['violations'],
    });
    return results.violations;
  });

  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(descriptions, `Accessibility violations on ${screenName}`).toEqual([]);
}
