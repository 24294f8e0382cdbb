import { orderBy } from 'es-toolkit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { tallyFoods } from '../../rules/ranking.rule';
import { isDayLogged, summarizeDays } from '../../rules/summary.rule';
import { selectToday } from '../../store/environment.slice';
import type { DateRange } from '../../types/date.type';
import type { Day } from '../../types/meal.type';
import { AverageTiles } from '../AverageTiles';
import { PanelDivider } from '../Divider';
import { CardFrame } from './CardFrame';
import { CardSection } from './CardSection';
import { IngredientRow } from './IngredientRow';
import { WeekTable } from './WeekTable';

export function WeekShareCard({ week, days }: { week: DateRange; days: Day[] }) {
  const { t, formatDateRange } = useFormatter();
  const today = useAppSelector(selectToday);
  const tallies = orderBy(tallyFoods(days.flatMap(day => day.meals)), ['count'], ['desc']);
  return (
    <CardFrame subtitle={formatDateRange(week, 'shortWithYear')} title={t('share.myWeek')}>
      <AverageTiles summary={summarizeDays(days)} />
      <PanelDivider />
      <WeekTable days={days.filter(day => day.date <= today || isDayLogged(day))} />
      <CardSection detail={t('share.weekTotals')} title={t('share.ingredients')}>
        {tallies.map(({ key, food, items }) => (
          <IngredientRow key={key} food={food} items={items} />
        ))}
      </CardSection>
    </CardFrame>
  );
}
