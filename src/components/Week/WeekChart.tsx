import { memo, useMemo } from 'react';
import { getAxisMax } from '../../rules/barChart.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import type { Week } from '../../types/week.type';
import { Box } from '../Box';
import { ChartCard } from '../Chart/ChartCard';
import { GoalLine } from '../Chart/GoalLine';
import { MARKER_HEIGHT } from './DayBar';
import { DayColumn } from './DayColumn';

const PLOT_HEIGHT = 96;

interface WeekChartProps {
  week: Week;
  nutrient: GoalNutrient;
}

export const WeekChart = memo(function WeekChart({ week, nutrient }: WeekChartProps) {
  const dailyGoals = week.days.map(day => day.goals?.[nutrient]);
  const totals = week.days.map(day => day.totals[nutrient]);
  const maxValue = getAxisMax([...totals, ...dailyGoals]);
  const plot = useMemo(() => ({ height: PLOT_HEIGHT, maxValue }), [maxValue]);

  return (
    <ChartCard
      dailyGoals={dailyGoals}
      nutrient={nutrient}
      summary={week.summary}
      testID={`${nutrient}-week-chart`}
    >
      <Box>
        <Box style={{ top: MARKER_HEIGHT }}>
          <GoalLine color="muted" dailyGoals={dailyGoals} plot={plot} />
        </Box>
        <Box row align="flex-start">
          {week.days.map((day, weekdayIndex) => (
            // Keyed by weekday, so that each bar moves from one week's height to the next.
            <DayColumn key={weekdayIndex} day={day} nutrient={nutrient} plot={plot} />
          ))}
        </Box>
      </Box>
    </ChartCard>
  );
});
