import { getReviewAccess } from '../rules/review.rule';
import { selectIsPlusActive, selectReviewUnlock } from '../store/preference.slice';
import type { DateRange } from '../types/date.type';
import type { ReviewAccess } from '../types/week.type';
import { useAppSelector } from './useStore';

export function useReviewAccess(week: DateRange): ReviewAccess {
  const unlock = useAppSelector(selectReviewUnlock);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  return getReviewAccess(week, unlock, isPlusActive);
}
