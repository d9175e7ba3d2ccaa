import type { TFunction } from 'i18next';

import {
  addDays,
  convertToZonedTime,
  splitDate,
  type CalendarDate,
  type StoreCalendar,
} from '../domain/calendarDate';

function getMonthName(t: TFunction, monthIndex: number): string {
  return t('dates.months', { returnObjects: true })[monthIndex] ?? '';
}

/** Formats as "Mar 2025". */
export function formatMonth(t: TFunction, date: CalendarDate): string {
  const { year, monthIndex } = splitDate(date);
  return `${getMonthName(t, monthIndex)} ${year}`;
}

/** Formats as "21 Oct 2026". */
export function formatFullDate(t: TFunction, date: CalendarDate): string {
  return `${splitDate(date).day} ${formatMonth(t, date)}`;
}

/** Formats as "5 Jan" in the year of `today`, and as "21 Oct 2026" in any other. */
export function formatShortDate(t: TFunction, date: CalendarDate, today: CalendarDate): string {
  const { year, monthIndex, day } = splitDate(date);
  return year === splitDate(today).year
    ? `${day} ${getMonthName(t, monthIndex)}`
    : formatFullDate(t, date);
}

/** Formats as "Today", "Yesterday", "Tomorrow" or a short date. */
export function formatRelativeDate(t: TFunction, date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t('dates.today');
  if (date === addDays(today, -1)) return t('dates.yesterday');
  if (date === addDays(today, 1)) return t('dates.tomorrow');
  return formatShortDate(t, date, today);
}

/** Formats as "Today, 11:32", "Yesterday", "5 Jan" or "21 Oct 2026". */
export function formatTimestamp(
  t: TFunction,
  instant: string | number,
  { timeZone, today }: StoreCalendar,
): string {
  const { date, time } = convertToZonedTime(instant, timeZone);
  const relativeDate = formatRelativeDate(t, date, today);
  return date === today ? `${relativeDate}, ${time}` : relativeDate;
}

/** Formats as "11:32" today, and as "Yesterday, 11:32" or "5 Jan, 11:32" on any other day. */
export function formatTime(
  t: TFunction,
  instant: string | number,
  { timeZone, today }: StoreCalendar,
): string {
  const { date, time } = convertToZonedTime(instant, timeZone);
  return date === today ? time : `${formatRelativeDate(t, date, today)}, ${time}`;
}
