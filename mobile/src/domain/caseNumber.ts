import { convertDevanagariDigits } from './text';

export function formatCaseNumber(sequenceNumber: number): string {
  return `C-${String(sequenceNumber).padStart(6, '0')}`;
}

/** Returns "C-000123" for "123", "c123" or "C-000123", and null for any other kind of text. */
export function normalizeCaseNumber(input: string): string | null {
  const compactInput = convertDevanagariDigits(input).replace(/[\s\p{Pd}\p{Cf}#]/gu, '');
  const digits = /^c?([0-9]{1,15})$/i.exec(compactInput)?.[1];
  return digits === undefined ? null : formatCaseNumber(Number(digits));
}
