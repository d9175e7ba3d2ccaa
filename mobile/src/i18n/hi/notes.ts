import type { notes as source } from '../en/notes';
import type { Translation } from '../Translation';

export const notes: Translation<typeof source> = {};
