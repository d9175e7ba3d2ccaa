import { expect, test, type Page } from '@playwright/test';

import { findLayoutProblems } from './layoutProblems';

async function findProblemsIn(page: Page, html: string): Promise<string[]> {
  await page.setContent(html);
  return page.evaluate(findLayoutProblems, '.excluded');
}

test('reports a target below 44 points', async ({ page }) => {
  const html = '<button style="width: 44px; height: 43px">Go</button>';

  expect(await findProblemsIn(page, html)).toEqual(['button "Go" is 44 × 43, below 44']);
});

test('reports a control with no name', async ({ page }) => {
  const html = '<button style="width: 44px; height: 44px"></button>';

  expect(await findProblemsIn(page, html)).toEqual([expect.stringContaining('has no name')]);
});

test('reports text that is wider than the viewport', async ({ page }) => {
  const html = '<p style="width: 500px">Wide</p>';

  expect(await findProblemsIn(page, html)).toEqual([
    expect.stringContaining('outside the viewport'),
  ]);
});

test('accepts wide text in a horizontal scroller', async ({ page }) => {
  const html = '<div style="overflow-x: auto"><p style="width: 500px">Wide</p></div>';

  expect(await findProblemsIn(page, html)).toEqual([]);
});
