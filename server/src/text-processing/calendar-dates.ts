import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// A calendar date is `YYYY-MM-DD`, in the time zone of an environment.

export function getCalendarDate(time: Date, timeZone: string): string {
  return formatInTimeZone(time, timeZone, 'yyyy-MM-dd');
}

export function getDayStart(calendarDate: string, timeZone: string): Date {
  return fromZonedTime(`${calendarDate}T00:00:00.000`, timeZone);
}

/** Returns the last millisecond of the day. */
export function getDayEnd(calendarDate: string, timeZone: string): Date {
  return fromZonedTime(`${calendarDate}T23:59:59.999`, timeZone);
}
