import { countCodePoints, normalizeText } from './text';

export const maxNoteLength = 2000;
export const maxAttachmentCount = 5;
const maxAttachmentBytes = 10 * 1024 * 1024;
export const maxFileNameLength = 255;

export type FileRefusalReason = 'empty' | 'too_large' | 'too_many' | 'not_stored';

export interface FileRefusal {
  fileName: string;
  reason: FileRefusalReason;
}

/** Returns why a note with `attachedCount` files cannot take one more of `sizeBytes`. */
export function validateAttachment(
  sizeBytes: number,
  attachedCount: number,
): FileRefusalReason | undefined {
  if (sizeBytes === 0) return 'empty';
  if (sizeBytes > maxAttachmentBytes) return 'too_large';
  return attachedCount >= maxAttachmentCount ? 'too_many' : undefined;
}

/** Returns how many code points of `body` exceed the limit, or 0. */
export function countExcessCharacters(body: string): number {
  return Math.max(countCodePoints(normalizeText(body)) - maxNoteLength, 0);
}

export function isNoteSendable({ body, files }: { body: string; files: unknown[] }): boolean {
  const hasContent = normalizeText(body) !== '' || files.length > 0;
  return hasContent && countExcessCharacters(body) === 0 && files.length <= maxAttachmentCount;
}
