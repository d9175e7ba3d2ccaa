import { addDays, type CalendarDate } from './calendarDate';

/** Both endpoints are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export type RangeEndpoint = keyof DateRange;

export const maxRangeDayCount = 366;

export const datePresets = ['today', 'last7Days', 'last30Days'] as const;

export type DatePreset = (typeof datePresets)[number];

const presetDayCounts: Record<DatePreset, number> = { today: 1, last7Days: 7, last30Days: 30 };

/** Converts a preset to the range that ends on `today`. A fixed range is returned unchanged. */
export function resolveDateRange(period: DatePreset | DateRange, today: CalendarDate): DateRange {
  if (typeof period !== 'string') return period;
  return { from: addDays(today, 1 - presetDayCounts[period]), to: today };
}

export function isRangeTooLong({ from, to }: DateRange): boolean {
  return to >= addDays(from, maxRangeDayCount);
}

/** Moves `endpoint` to `date`, and keeps `from` at or before `to`. */
export function setRangeEndpoint(
  range: DateRange | null,
  endpoint: RangeEndpoint,
  date: CalendarDate,
): DateRange {
  if (!range) return { from: date, to: date };
  if (endpoint === 'from') return { from: date, to: date > range.to ? date : range.to };
  return date < range.from ? { from: date, to: range.from } : { from: range.from, to: date };
}
