import type { team as source } from '../en/team';
import type { Translation } from '../Translation';

export const team: Translation<typeof source> = {};
