import { findFirstEligibleWeek } from '../rules/review.rule';
import { summarizeDays } from '../rules/summary.rule';
import { selectLoggedDates } from '../storage/meal.storage';
import type { DateRange } from '../types/date.type';
import type { Week } from '../types/week.type';
import type { ServiceContext } from './context.service';
import { getDays } from './day.service';

export async function getWeek(context: ServiceContext, range: DateRange): Promise<Week> {
  const days = await getDays(context, range);
  return { range, days, summary: summarizeDays(days) };
}

export async function getFirstEligibleWeek(
  { diary }: ServiceContext,
  regionCode: string,
): Promise<DateRange | null> {
  return findFirstEligibleWeek(await diary.read(selectLoggedDates), regionCode);
}
