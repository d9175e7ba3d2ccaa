import type { caseDetail as source } from '../en/caseDetail';
import type { Translation } from '../Translation';

export const caseDetail: Translation<typeof source> = {};
