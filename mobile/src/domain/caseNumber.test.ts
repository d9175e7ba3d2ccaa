import { formatCaseNumber, normalizeCaseNumber } from './caseNumber';

test.each(['123', 'c123', 'C-000123', ' c 123 ', '#123', 'C–000123', '\u200eC-123', '१२३'])(
  '%p is case C-000123',
  (input) => {
    expect(normalizeCaseNumber(input)).toBe('C-000123');
  },
);

test.each(['', 'C-', 'D-123', '12a', '1.5', '1'.repeat(16)])('%p is not a case number', (input) => {
  expect(normalizeCaseNumber(input)).toBeNull();
});

test('the number after C-999999 has seven digits', () => {
  expect(formatCaseNumber(1_000_000)).toBe('C-1000000');
});
