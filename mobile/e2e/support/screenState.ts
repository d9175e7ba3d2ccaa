import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { regularDisplay, smallDisplay } from './displays';
import { setColorScheme, setDisplay, setSystemLanguage } from './emulation';
import { findLayoutProblems } from './layoutProblems';
import { systemClassName } from '../../../dev/browser/pageStyles';

const screenshotDirectory = path.resolve(__dirname, '../../../screenshots');
const systemSelector = `.${systemClassName}`;

// Each list ends with the default, so that a test continues as it started.
const displays = [smallDisplay, regularDisplay];
const languages = ['hi', 'en'] as const;
const colorSchemes = ['dark', 'light'] as const;

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for the sake of iframes, and the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(systemSelector)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function auditScreenState(page: Page, stateName: string): Promise<void> {
  for (const colorScheme of colorSchemes) {
    await setColorScheme(page, colorScheme);
    expect.soft(await findAxeViolations(page), `${stateName}: axe in ${colorScheme}`).toEqual([]);
  }
  for (const display of displays) {
    await setDisplay(page, display);
    const problems = await page.evaluate(findLayoutProblems, systemSelector);
    expect.soft(problems, `${stateName}: layout at width ${display.viewport.width}`).toEqual([]);
  }
}

export async function saveScreenshots(page: Page, stateName: string): Promise<void> {
  for (const display of displays) {
    await setDisplay(page, display);
    for (const language of languages) {
      await setSystemLanguage(page, language);
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        const fileName = `${stateName}.${display.viewport.width}.${language}.${colorScheme}.png`;
        await page.screenshot({
          path: path.join(screenshotDirectory, fileName),
          style: `${systemSelector} { opacity: 0; }`,
        });
      }
    }
  }
}
