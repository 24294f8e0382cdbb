import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { useGetDayQuery } from '../../store/diary.api';
import type { DateKey } from '../../types/date.type';
import { QueryFallback } from '../QueryFallback';
import { LogAgainSection } from './LogAgainSection';
import { MealSection } from './MealSection';
import { SummaryCard } from './SummaryCard';

export function DayContent({ date }: { date: DateKey }) {
  const query = useGetDayQuery(date);
  const day = query.data;
  // After a log, the rings move first and the meal list follows.
  const listedDay = useValueAfterPaint(day);
  if (!day || query.isError) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <SummaryCard day={day} />
      <LogAgainSection date={date} />
      <MealSection day={listedDay?.date === day.date ? listedDay : day} />
    </>
  );
}
