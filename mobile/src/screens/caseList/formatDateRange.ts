import type { TFunction } from 'i18next';

import { getMonthStart, splitDate, type CalendarDate } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/dateRange';
import { formatShortDate } from '../../i18n/dateFormat';

/** Formats as "8 Jan", "2–8 Jan" or "28 Dec 2026 – 8 Jan". */
export function formatDateRange(
  t: TFunction,
  { from, to }: DateRange,
  today: CalendarDate,
): string {
  const lastDate = formatShortDate(t, to, today);
  if (from === to) return lastDate;
  const isSameMonth = getMonthStart(from) === getMonthStart(to);
  return isSameMonth
    ? `${splitDate(from).day}–${lastDate}`
    : `${formatShortDate(t, from, today)} – ${lastDate}`;
}
