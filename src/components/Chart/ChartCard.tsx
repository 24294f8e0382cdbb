import { compact } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useSummaryFormatter } from '../../hooks/useSummaryFormatter';
import { isLowerBound } from '../../rules/nutrient.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import type { DaysSummary } from '../../types/summary.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Card } from '../Card';
import { UnknownMarker } from '../UnknownMarker';

interface ChartCardProps extends PropsWithChildren {
  nutrient: GoalNutrient;
  summary: DaysSummary;
  dailyGoals: (number | undefined)[];
  testID: string;
}

/** The frame of a nutrient's chart: its name, average and goal. */
export function ChartCard({ nutrient, summary, dailyGoals, testID, children }: ChartCardProps) {
  const { t } = useFormatter();
  const { formatAverage, formatGoalRange } = useSummaryFormatter();
  const averageText =
    summary.loggedDayCount > 0 && t('week.average', { amount: formatAverage(summary, nutrient) });

  return (
    <Card gap="xs" paddingX="xs" paddingY="sm" radius="chart" testID={testID}>
      <Box row wrap justify="space-between" paddingX="sm" style={{ columnGap: SPACING.sm }}>
        <AppText color={nutrient} role="heading" size="subheading">
          {t(`nutrients.${nutrient}.name`)}
        </AppText>
        <AppText color="muted" size="caption">
          {compact([averageText, formatGoalRange(dailyGoals)]).join(' · ')}
        </AppText>
      </Box>
      {children}
      {isLowerBound(summary.averages, nutrient) && (
        <Box paddingX="sm">
          <UnknownMarker nutrients={summary.averages} />
        </Box>
      )}
    </Card>
  );
}
