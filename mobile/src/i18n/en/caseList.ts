export const caseList = {
  newCase: 'New case',
  newCaseShort: 'Case',
} as const;
