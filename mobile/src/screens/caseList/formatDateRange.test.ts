import { formatDateRange } from './formatDateRange';
import { i18n } from '../../i18n';

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan'],
  ['2027-01-02', '2027-01-08', '2–8 Jan'],
  ['2026-10-02', '2026-10-21', '2–21 Oct 2026'],
  ['2026-01-28', '2027-01-08', '28 Jan 2026 – 8 Jan'],
])('%s to %s is formatted as "%s"', (from, to, expectedText) => {
  expect(formatDateRange(i18n.t, { from, to }, '2027-01-08')).toBe(expectedText);
});
