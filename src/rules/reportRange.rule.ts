import { MAX_REPORT_DAY_COUNT } from '../constants/report.constant';
import { shiftDate } from '../helpers/date.helper';
import type { DateKey, DateRange } from '../types/date.type';

export function getRecentRange(today: DateKey, dayCount: number): DateRange {
  return { start: shiftDate(today, 1 - dayCount), end: today };
}

/** Ends a range that is still running at `today`, so that days to come do not count as unlogged. */
export function trimFutureDays({ start, end }: DateRange, today: DateKey): DateRange {
  return { start, end: start <= today && today < end ? today : end };
}

/** Moves one end of `range`. If it passes the other end, the range becomes that one day. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: DateKey): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.start <= nextRange.end ? nextRange : { start: date, end: date };
}

export function isRangeTooLong({ start, end }: DateRange): boolean {
  return end >= shiftDate(start, MAX_REPORT_DAY_COUNT);
}
