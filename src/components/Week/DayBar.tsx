import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SPACING } from '../../constants/layout.constant';
import { TEXT_SIZES } from '../../constants/typography.constant';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { getBarHeight, type ValueAxis } from '../../rules/barChart.rule';
import { isLowerBound } from '../../rules/nutrient.rule';
import { isDayAtGoal } from '../../rules/summary.rule';
import type { Day } from '../../types/meal.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';

/** The room above the tallest bar for its markers. */
export const MARKER_HEIGHT = 22;

const MAX_LINE_HEIGHT = TEXT_SIZES.tab.lineHeight * TEXT_SIZES.tab.maxFontSizeMultiplier;

interface DayBarProps {
  day: Day;
  nutrient: GoalNutrient;
  plot: ValueAxis;
}

/** A logged day's bar. It is solid and has a tick if the goal is met. */
export function DayBar({ day, nutrient, plot }: DayBarProps) {
  const { formatFigure } = useFormatter();
  const { colors } = useTheme();
  const barHeight = getBarHeight(day.totals[nutrient] ?? 0, plot);
  const animatedHeight = useAnimatedProgress(barHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }), [animatedHeight]);
  const isMet = isDayAtGoal(day, nutrient);
  const backgroundColor = isMet ? colors[nutrient] : colors[`${nutrient}Soft`];

  const goal = day.goals?.[nutrient];
  // "≥ 104" is wider than a bar, so the sign takes its own line.
  const figureLines = formatFigure(day.totals, nutrient, { goal, fractionDigits: 0 }).split(/\s/);
  const isFigureInside = barHeight >= figureLines.length * MAX_LINE_HEIGHT + SPACING.xs;
  const figure = (
    <AppText
      align="center"
      color={isMet && isFigureInside ? 'card' : 'text'}
      size="tab"
      style={styles.figure}
      weight="bold"
    >
      {figureLines.join('\n')}
    </AppText>
  );

  return (
    <>
      <BarMarkers
        hasUnknown={isLowerBound(day.totals, nutrient)}
        isMet={isMet}
        nutrient={nutrient}
      />
      {!isFigureInside && <Box background="card">{figure}</Box>}
      <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]}>
        {isFigureInside && figure}
      </Animated.View>
    </>
  );
}

interface BarMarkersProps {
  nutrient: GoalNutrient;
  isMet: boolean;
  hasUnknown: boolean;
}

const BarMarkers = memo(function BarMarkers({ nutrient, isMet, hasUnknown }: BarMarkersProps) {
  if (!isMet && !hasUnknown) {
    return null;
  }
  return (
    <Box row background="card" style={styles.markers}>
      {isMet && <Icon color={nutrient} name="check-circle" size={18} />}
      {hasUnknown && <Icon color="muted" name="help-circle-outline" size={18} />}
    </Box>
  );
});

/** Stands in for the bar of an unlogged day. */
export function DayGap() {
  return <Box background="rule" style={[styles.bar, { height: SPACING.xs }]} />;
}

const styles = StyleSheet.create({
  markers: { height: MARKER_HEIGHT },
  bar: { width: 33, borderRadius: SPACING.sm, justifyContent: 'flex-end', overflow: 'hidden' },
  figure: { flexShrink: 0, marginBottom: 2 * SPACING.xxs },
});
