import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { findPointIndex } from '../../rules/trend.rule';
import type { DateKey } from '../../types/date.type';
import type { Trend } from '../../types/insights.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { ChartCard } from '../Chart/ChartCard';
import { TrendChart } from './TrendChart';
import { TrendReadout } from './TrendReadout';

/** A nutrient's trend. Touching the chart or pressing the arrows selects the value to read. */
export function TrendCard({ trend, nutrient }: { trend: Trend; nutrient: GoalNutrient }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [selectedDate, setSelectedDate] = useState<DateKey>();
  const { interval, points, summary } = trend;
  const selectedIndex = findPointIndex(points, selectedDate);
  const selectedPoint = points[selectedIndex];
  const dailyGoals = trend.dailyGoals.map(goals => goals?.[nutrient]);
  const selectPoint = (index: number) => setSelectedDate(points[index]?.range.start);

  const readout = selectedPoint && (
    <TrendReadout
      interval={interval}
      isAnnounced={selectedDate !== undefined}
      nutrient={nutrient}
      point={selectedPoint}
    />
  );

  return (
    <ChartCard
      dailyGoals={dailyGoals}
      nutrient={nutrient}
      summary={summary}
      testID={`${nutrient}-trend`}
    >
      <TrendChart
        dailyGoals={dailyGoals}
        nutrient={nutrient}
        selectedIndex={selectedIndex}
        trend={trend}
        onSelect={selectPoint}
      />
      <Box background={`${nutrient}Tint`} gap="xs" padding="xs" radius="card">
        {isLargeText && readout}
        <Box row gap="xs" justify="space-between">
          <IconButton
            disabled={selectedIndex === 0}
            icon="chevron-left"
            label={t(`week.previous.${interval}`)}
            onPress={() => selectPoint(selectedIndex - 1)}
          />
          {!isLargeText && <Box fill>{readout}</Box>}
          <IconButton
            disabled={selectedIndex === points.length - 1}
            icon="chevron-right"
            label={t(`week.next.${interval}`)}
            onPress={() => selectPoint(selectedIndex + 1)}
          />
        </Box>
      </Box>
    </ChartCard>
  );
}
