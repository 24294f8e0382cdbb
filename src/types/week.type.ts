import type { DateRange } from './date.type';
import type { Day } from './meal.type';
import type { DaysSummary } from './summary.type';

export interface Week {
  range: DateRange;
  days: Day[];
  summary: DaysSummary;
}

export interface ReviewAccess {
  /** `pending` applies without Plus until the free review has been recorded. */
  status: 'plus' | 'free' | 'pending' | 'locked';
  /** The days that the review covers. */
  range: DateRange;
}
