import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getWeekStartByRegion } from 'weekstart';
import type { DateKey, DateRange } from '../types/date.type';

export function toDateKey(date: Date): DateKey {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `date` in the local time zone. */
export function parseDateKey(date: DateKey): Date {
  return parseISO(date);
}

export function shiftDate(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(date), dayCount));
}

export function shiftMonth(date: DateKey, monthCount: number): DateKey {
  return toDateKey(addMonths(parseDateKey(date), monthCount));
}

export function listDates({ start, end }: DateRange): DateKey[] {
  return eachDayOfInterval({ start: parseDateKey(start), end: parseDateKey(end) }).map(toDateKey);
}

/** Returns the week that contains `date`, starting on the first weekday of `regionCode`. */
export function getWeekRange(date: DateKey, regionCode: string): DateRange {
  const weekStartsOn = getWeekStartByRegion(regionCode);
  const start = toDateKey(startOfWeek(parseDateKey(date), { weekStartsOn }));
  return { start, end: shiftDate(start, 6) };
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentRange(today: DateKey, dayCount: number): DateRange {
  return { start: shiftDate(today, 1 - dayCount), end: today };
}

export function isDateInRange(date: DateKey, { start, end }: DateRange): boolean {
  return start <= date && date <= end;
}
