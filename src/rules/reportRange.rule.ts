import { MAX_REPORT_DAY_COUNT } from '../constants/report.constant';
import { isDateInRange, shiftDate } from '../helpers/date.helper';
import type { DateKey, DateRange } from '../types/date.type';

/** Ends a range that is still running at `today`, so that days to come do not count as unlogged. */
export function trimFutureDays(range: DateRange, today: DateKey): DateRange {
  return isDateInRange(today, range) ? { start: range.start, end: today } : range;
}

/** Moves one end of `range`. If it passes the other end, the range becomes that one day. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: DateKey): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.start <= nextRange.end ? nextRange : { start: date, end: date };
}

export function isRangeTooLong({ start, end }: DateRange): boolean {
  return end >= shiftDate(start, MAX_REPORT_DAY_COUNT);
}
