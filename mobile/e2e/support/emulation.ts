import type { CDPSession, Page } from '@playwright/test';

import type { Display } from './displays';

// An override lasts as long as its session, so each page keeps one.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function setDisplay(page: Page, display: Display): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize(display.viewport);
  // The safe-area provider measures its frame only when the insets change, so they come last.
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.safeAreaInsets });
  await waitForStableLayout(page);
}

export async function setSystemLanguage(page: Page, language: 'en' | 'hi'): Promise<void> {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, `${language}-IN`);
  // react-native-web can miss a colour scheme change that arrives during this render.
  await waitForStableLayout(page);
}

/** Waits until the markup stays the same for several frames, with no finite animation running. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const requiredFrameCount = 6;
    const isTransition = (animation: Animation) =>
      animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;

    let previousMarkup = '';
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      const isStable = markup === previousMarkup && !document.getAnimations().some(isTransition);
      stableFrameCount = isStable ? stableFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
}
