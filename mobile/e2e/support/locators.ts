import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens below the top one stay in the document, so this skips their texts. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}
