import { isRangeTooLong, resolveDateRange, setRangeEndpoint } from './dateRange';

test.each([
  ['today', '2027-01-08'],
  ['last7Days', '2027-01-02'],
  ['last30Days', '2026-12-10'],
] as const)('the preset %s starts on %s and includes today', (preset, expectedFrom) => {
  expect(resolveDateRange(preset, '2027-01-08')).toEqual({ from: expectedFrom, to: '2027-01-08' });
});

test('a range of 366 days is accepted', () => {
  expect(isRangeTooLong({ from: '2026-01-08', to: '2027-01-08' })).toBe(false);
});

test('a range of 367 days is too long', () => {
  expect(isRangeTooLong({ from: '2026-01-07', to: '2027-01-08' })).toBe(true);
});

test('the first selected date makes a range of one day', () => {
  expect(setRangeEndpoint(null, 'to', '2027-01-05')).toEqual({
    from: '2027-01-05',
    to: '2027-01-05',
  });
});

test.each([
  ['from', '2027-01-01', { from: '2027-01-01', to: '2027-01-06' }],
  ['from', '2027-01-08', { from: '2027-01-08', to: '2027-01-08' }],
  ['to', '2027-01-08', { from: '2027-01-04', to: '2027-01-08' }],
  ['to', '2027-01-01', { from: '2027-01-01', to: '2027-01-04' }],
] as const)('setting "%s" of 4–6 January to %s gives %j', (endpoint, date, expectedRange) => {
  const range = { from: '2027-01-04', to: '2027-01-06' };

  expect(setRangeEndpoint(range, endpoint, date)).toEqual(expectedRange);
});
