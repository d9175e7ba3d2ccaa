import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { convertToZonedTime, type StoreCalendar } from '../domain/calendarDate';

const clockIntervalMs = 30_000;

export const StoreCalendarContext = createContext<StoreCalendar | null>(null);

/** Returns the store's time zone and current date. The value changes at the store's midnight. */
export function useStoreCalendar(): StoreCalendar {
  const calendar = useContext(StoreCalendarContext);
  if (!calendar) throw new Error('useStoreCalendar was called outside StoreCalendarContext');
  return calendar;
}

/** Computes the value of `StoreCalendarContext`. */
export function useCurrentCalendar(timeZone: string): StoreCalendar {
  const [today, setToday] = useState(() => convertToZonedTime(Date.now(), timeZone).date);
  useEffect(() => {
    const timer = setInterval(
      () => setToday(convertToZonedTime(Date.now(), timeZone).date),
      clockIntervalMs,
    );
    return () => clearInterval(timer);
  }, [timeZone]);
  return useMemo(() => ({ timeZone, today }), [timeZone, today]);
}
