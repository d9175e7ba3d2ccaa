/** Normalizes typed text as the server does: NUL removed, NFC, trimmed. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Counts code points, as the server and the database do. An emoji such as 👍 counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const devanagariDigits = '०१२३४५६७८९';

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(devanagariDigits.indexOf(digit)));
}
