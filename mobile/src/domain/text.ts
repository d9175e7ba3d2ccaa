/** White space, and the zero-width spaces and direction marks that pasted text can carry. */
const paddingCharacters = '[\\s\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069]+';
const paddingPattern = new RegExp(`^${paddingCharacters}|${paddingCharacters}$`, 'g');

/** Normalizes typed text as the server does: NUL removed, NFC, trimmed. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').replace(paddingPattern, '');
}

/** Counts code points, as the server and the database do. An emoji such as 👍 counts once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const devanagariDigits = '०१२३४५६७८९';

export function convertDevanagariDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(devanagariDigits.indexOf(digit)));
}
