export const caseForm = {} as const;
