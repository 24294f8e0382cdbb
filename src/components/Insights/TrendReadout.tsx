import { compact } from 'es-toolkit';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useSummaryFormatter } from '../../hooks/useSummaryFormatter';
import type { TrendInterval, TrendPoint } from '../../types/insights.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';

interface TrendReadoutProps {
  point: TrendPoint;
  interval: TrendInterval;
  nutrient: GoalNutrient;
  isAnnounced: boolean;
}

export function TrendReadout({ point, interval, nutrient, isAnnounced }: TrendReadoutProps) {
  const { t, formatDateTitle, formatGramCount } = useFormatter();
  const { formatAverage, formatLoggedDays, formatWeekRange } = useSummaryFormatter();
  const { range, summary } = point;
  const isWeek = interval === 'week';

  function formatValue(): string {
    if (summary.loggedDayCount === 0) {
      return t('week.notLogged');
    }
    const amount = formatAverage(summary, nutrient);
    const goal = summary.averageGoals[nutrient];
    if (isWeek) {
      return t('week.average', { amount });
    }
    return goal === undefined || summary.averages[nutrient] === null
      ? amount
      : `${amount} ${t('nutrients.ofGoal', { goal: formatGramCount(goal) })}`;
  }

  const dateText = isWeek ? formatWeekRange(range) : formatDateTitle(range.start, 'medium');
  const valueText = formatValue();
  const loggedText = isWeek && formatLoggedDays(summary);
  useAnnouncement(isAnnounced ? compact([dateText, valueText, loggedText]).join(', ') : undefined);

  return (
    <Box accessible testID="trend-readout">
      <AppText align="center" color="muted" size="caption">
        {dateText}
      </AppText>
      <AppText align="center" color={nutrient} weight="bold">
        {valueText}
      </AppText>
      {isWeek && (
        <AppText align="center" color="muted" size="caption">
          {loggedText}
        </AppText>
      )}
    </Box>
  );
}
