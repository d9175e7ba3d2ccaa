import { convertToZonedTime } from './calendarDate';

/** Returns a name such as Photo-2027-01-08-114005.jpg, with the date and time in `timeZone`. */
export function buildPhotoFileName(epochMs: number, timeZone: string): string {
  const { date, time } = convertToZonedTime(epochMs, timeZone);
  const seconds = String(new Date(epochMs).getUTCSeconds()).padStart(2, '0');
  return `Photo-${date}-${time.replace(':', '')}${seconds}.jpg`;
}
