import { getWeekRange, isDateInRange, shiftDate } from '../helpers/date.helper';
import type { DateKey, DateRange } from '../types/date.type';
import type { ReviewUnlock } from '../types/preference.type';
import type { ReviewAccess } from '../types/week.type';

/** The number of logged days that makes a week eligible for the free review. */
export const ELIGIBLE_DAY_COUNT = 4;

/** `loggedDates` is sorted and has no duplicates. */
export function findFirstEligibleWeek(
  loggedDates: DateKey[],
  regionCode: string,
): DateRange | null {
  for (const [index, date] of loggedDates.entries()) {
    const week = getWeekRange(date, regionCode);
    const lastRequiredDate = loggedDates[index + ELIGIBLE_DAY_COUNT - 1];
    if (lastRequiredDate !== undefined && lastRequiredDate <= week.end) {
      return week;
    }
  }
  return null;
}

export function getFreeReviewRange(unlock: ReviewUnlock | null): DateRange | null {
  return unlock?.unlockedFree
    ? { start: unlock.weekStart, end: shiftDate(unlock.weekStart, 6) }
    : null;
}

/**
 * The free review keeps its seven days if the first weekday changes. It then belongs to the week
 * that contains its middle day, and so most of its days.
 */
export function getReviewAccess(
  week: DateRange,
  unlock: ReviewUnlock | null,
  isPlusActive: boolean,
): ReviewAccess {
  if (isPlusActive) {
    return { status: 'plus', range: week };
  }
  const freeRange = getFreeReviewRange(unlock);
  if (!freeRange) {
    return { status: 'pending', range: week };
  }
  const middleDate = shiftDate(freeRange.start, 3);
  return isDateInRange(middleDate, week)
    ? { status: 'free', range: freeRange }
    : { status: 'locked', range: week };
}
