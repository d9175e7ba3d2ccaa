import { i18n } from '.';
import { formatTime, formatTimestamp } from './dateFormat';

const t = i18n.getFixedT('en');
const calendar = { timeZone: 'Asia/Kolkata', today: '2027-01-09' };

test.each([
  ['2027-01-08T19:00:00Z', 'Today, 00:30'],
  ['2027-01-08T18:29:59.999999Z', 'Yesterday'],
  ['2027-01-05T06:00:00Z', '5 Jan'],
  ['2026-10-21T06:00:00Z', '21 Oct 2026'],
])('formatTimestamp shows %s in the store’s time zone as "%s"', (instant, expectedText) => {
  expect(formatTimestamp(t, instant, calendar)).toBe(expectedText);
});

test.each([
  ['2027-01-09T06:02:00Z', '11:32'],
  ['2027-01-08T12:30:00Z', 'Yesterday, 18:00'],
])('formatTime shows %s as "%s"', (instant, expectedText) => {
  expect(formatTime(t, instant, calendar)).toBe(expectedText);
});
