import type { CaseQuery } from '../api/CrmApi';

/** Invalidating a key also invalidates every key that starts with it. */
export const queryKeys = {
  profile: ['profile'],
  staff: ['staff'],
  categories: ['categories'],
  noteTemplates: ['noteTemplates'],

  customer: (customerId: string) => ['customer', customerId],
  customerSearches: ['customerSearch'],
  customerSearch: (mobile: string) => ['customerSearch', mobile],

  cases: ['case'],
  case: (caseId: string) => ['case', caseId],
  caseNotes: (caseId: string) => ['case', caseId, 'notes'],

  /** Everything derived from many cases: lists, counts, histories and workloads. */
  caseCollections: ['cases'],
  casePages: ['cases', 'pages'],
  caseList: (query: CaseQuery) => ['cases', 'pages', 'open', query],
  customerHistory: (customerId: string) => ['cases', 'pages', 'closed', customerId],
  caseCounts: (scope: 'store' | 'mine') => ['cases', 'counts', scope],
  workloads: ['cases', 'workloads'],

  product: (code: string) => ['product', code],
} as const;
