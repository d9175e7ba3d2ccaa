import type { caseForm as source } from '../en/caseForm';
import type { Translation } from '../Translation';

export const caseForm: Translation<typeof source> = {};
