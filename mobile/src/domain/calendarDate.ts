/** A date with no time zone, as YYYY-MM-DD. String comparison gives chronological order. */
export type CalendarDate = string;

/** The store's time zone and the current date in it. */
export interface StoreCalendar {
  timeZone: string;
  today: CalendarDate;
}

interface ZonedTime {
  date: CalendarDate;
  /** HH:mm on the 24-hour clock. */
  time: string;
}

const millisecondsPerDay = 86_400_000;

// Constructing an Intl.DateTimeFormat is slow on Hermes, and every list row needs one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the date and time that `instant` (ISO 8601 or epoch milliseconds) has in `timeZone`. */
export function convertToZonedTime(instant: string | number, timeZone: string): ZonedTime {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    parts.find((part) => part.type === type)?.value ?? '';
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    time: `${getPart('hour')}:${getPart('minute')}`,
  };
}

function formatUtcDate(epochMs: number): CalendarDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function splitDate(date: CalendarDate): { year: number; monthIndex: number; day: number } {
  const midnight = new Date(date);
  return {
    year: midnight.getUTCFullYear(),
    monthIndex: midnight.getUTCMonth(),
    day: midnight.getUTCDate(),
  };
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsPerDay);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return addMonths(date, 0);
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const { year, monthIndex } = splitDate(date);
  return formatUtcDate(Date.UTC(year, monthIndex + monthCount, 1));
}
