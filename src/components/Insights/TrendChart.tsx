import { compact } from 'es-toolkit';
import { TEXT_SIZES } from '../../constants/typography.constant';
import { shiftDate } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useSummaryFormatter } from '../../hooks/useSummaryFormatter';
import { getAxisMax } from '../../rules/barChart.rule';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { TREND_PLOT_HEIGHT, TrendPlot, type TrendPlotProps } from './TrendPlot';

/** The axis ends at a multiple of this, so that its midpoint is a round number too. */
const AXIS_STEPS = { protein: 20, fiber: 10 };

/** The date axis is split into equal parts, each labelled with the date at its center. */
const DATE_AXES = {
  day: { labelCount: 3, dateStyle: 'short' },
  week: { labelCount: 6, dateStyle: 'month' },
} as const;

/** The plot with its axes. Screen readers get a summary in its place. */
export function TrendChart(props: Omit<TrendPlotProps, 'maxValue'>) {
  const { trend, nutrient, dailyGoals } = props;
  const { t, formatDate, formatDateRange, formatNumber } = useFormatter();
  const { formatAverage, formatGoalRange, formatLoggedDays } = useSummaryFormatter();
  const { range, summary, points } = trend;
  const values = points.map(point => point.summary.averages[nutrient]);
  const maxValue = getAxisMax([...values, ...dailyGoals], AXIS_STEPS[nutrient]);
  const { labelCount, dateStyle } = DATE_AXES[trend.interval];
  const labelDates = Array.from({ length: labelCount }, (_, index) =>
    shiftDate(range.start, Math.floor(((index + 0.5) * summary.dayCount) / labelCount)),
  );
  const goalText = formatGoalRange(dailyGoals);
  const spokenSummary = compact([
    t(`nutrients.${nutrient}.name`),
    formatDateRange(range, 'shortWithYear'),
    formatLoggedDays(summary),
    t('week.average', { amount: formatAverage(summary, nutrient) }),
    goalText,
    goalText && t('insights.trends.daysAtGoal', { count: summary.metDayCounts[nutrient] }),
  ]).join('; ');

  return (
    <Box
      accessible
      row
      align="flex-start"
      aria-label={spokenSummary}
      gap="xs"
      paddingX="sm"
      role="img"
    >
      <Box
        align="flex-end"
        justify="space-between"
        style={{ height: TREND_PLOT_HEIGHT + TEXT_SIZES.tab.lineHeight }}
      >
        {[maxValue, maxValue / 2, 0].map(value => (
          <AppText key={value} color="muted" size="tab">
            {formatNumber(value)}
          </AppText>
        ))}
      </Box>
      <Box fill gap="xs" style={{ paddingTop: TEXT_SIZES.tab.lineHeight / 2 }}>
        <TrendPlot maxValue={maxValue} {...props} />
        <Box row justify="space-around">
          {labelDates.map(date => (
            <AppText key={date} color="muted" size="tab">
              {formatDate(date, dateStyle)}
            </AppText>
          ))}
        </Box>
      </Box>
    </Box>
  );
}
