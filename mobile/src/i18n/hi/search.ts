import type { search as source } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof source> = {};
