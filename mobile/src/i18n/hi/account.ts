import type { account as source } from '../en/account';
import type { Translation } from '../Translation';

export const account: Translation<typeof source> = {};
