import type { CaseProduct } from './models';
import { convertDevanagariDigits } from './text';

export const maxProductQuantity = 99;

/** Returns a typed code in its stored form, or null when it is neither a barcode nor a SKU. */
export function normalizeProductCode(input: string): string | null {
  // A label prints the digits of its barcode in groups, and people type the spaces too.
  const code = convertDevanagariDigits(input)
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
  return /^[A-Z0-9]{1,20}$/.test(code) ? code : null;
}

export function isValidQuantity(text: string): boolean {
  const quantity = Number(text);
  return /^\d+$/.test(text) && quantity >= 1 && quantity <= maxProductQuantity;
}

/** Replaces the row that has the id of `savedRow`, or appends `savedRow` when there is none. */
export function upsertProductRow(rows: CaseProduct[], savedRow: CaseProduct): CaseProduct[] {
  return rows.some(({ id }) => id === savedRow.id)
    ? rows.map((row) => (row.id === savedRow.id ? savedRow : row))
    : [...rows, savedRow];
}

/** Reports whether `code` was already accepted as an unknown product. */
export function hasUnknownProduct(rows: CaseProduct[], code: string): boolean {
  return rows.some((row) => row.product_id === null && row.code === normalizeProductCode(code));
}
