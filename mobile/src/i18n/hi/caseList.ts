import type { caseList as source } from '../en/caseList';
import type { Translation } from '../Translation';

export const caseList: Translation<typeof source> = {
  newCase: 'नया केस',
  newCaseShort: 'केस',
};
