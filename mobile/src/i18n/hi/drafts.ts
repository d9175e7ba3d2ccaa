import type { drafts as source } from '../en/drafts';
import type { Translation } from '../Translation';

export const drafts: Translation<typeof source> = {};
