import type { uploads as source } from '../en/uploads';
import type { Translation } from '../Translation';

export const uploads: Translation<typeof source> = {};
