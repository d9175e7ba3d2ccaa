import { buildCaseCriteria, countActiveFilters, emptyFilters } from './caseFilters';

const today = '2027-01-08';

test('empty filters give criteria with no fields', () => {
  expect(buildCaseCriteria(emptyFilters, '', today)).toStrictEqual({});
});

test('the order of selection does not change the criteria', () => {
  const first = buildCaseCriteria({ ...emptyFilters, types: ['request', 'enquiry'] }, '', today);
  const second = buildCaseCriteria({ ...emptyFilters, types: ['enquiry', 'request'] }, '', today);

  expect(first).toEqual(second);
});

test('each selected value counts as one filter', () => {
  const activeCount = countActiveFilters({
    types: ['complaint', 'request'],
    statuses: ['new'],
    createdPeriod: 'today',
    isFollowUpDue: true,
  });

  expect(activeCount).toBe(5);
});
