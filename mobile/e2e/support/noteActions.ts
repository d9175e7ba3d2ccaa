import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getButton } from './locators';
import type { Phone } from './Phone';
import type { TestStaff } from '../../../dev/testing/testServer';

export const billFile = {
  name: 'बिल 50%.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4 bill\n'.repeat(9000)),
};

export const getNoteInput = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Add a note' });

export async function openOnlyCase(phone: Phone, staff: TestStaff): Promise<void> {
  await phone.signIn(staff);
  await getButton(phone.page, /C-000001/).click();
}

export async function sendNote(page: Page, body: string): Promise<void> {
  await getNoteInput(page).fill(body);
  await getButton(page, 'Send note').click();
}

export async function attachPhoto(page: Page): Promise<void> {
  for (const name of ['Camera', 'Take photo', 'Use photo']) await getButton(page, name).click();
}

export async function attachBill(phone: Phone): Promise<void> {
  await phone.pickFiles(getButton(phone.page, 'Choose file'), [billFile]);
  await getButton(phone.page, `Remove ${billFile.name}`).waitFor();
}

/** Creates "Note 1" to "Note `noteCount`". The last is the newest. */
export async function createNumberedNotes(
  { api }: TestStaff,
  caseId: string,
  noteCount: number,
): Promise<void> {
  for (let index = 1; index <= noteCount; index += 1) {
    await api.createNote(caseId, { body: `Note ${index}` }, randomUUID());
  }
}

export function scrollToTimelineEnd(page: Page): Promise<void> {
  return page.getByTestId('case-timeline').evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
}
