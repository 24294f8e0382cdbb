import type { RootParams } from '../../navigation/route.type';
import type { Day } from '../../types/meal.type';
import { DayShareCard } from './DayShareCard';
import { MealShareCard } from './MealShareCard';
import { WeekShareCard } from './WeekShareCard';

interface ShareCardProps {
  subject: RootParams['ShareCard'];
  /** The days that `subject` covers. */
  days: Day[];
}

export function ShareCard({ subject, days }: ShareCardProps) {
  switch (subject.kind) {
    case 'meal':
      return <MealShareCard meal={subject.meal} />;
    case 'day':
      return days[0] && <DayShareCard day={days[0]} />;
    case 'week':
      return <WeekShareCard days={days} week={subject.week} />;
  }
}
