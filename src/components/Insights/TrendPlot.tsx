import { useRef, useState } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { buildBarsPath, getBarHeight, getColumnIndex } from '../../rules/barChart.rule';
import { isPointAtGoal } from '../../rules/trend.rule';
import type { Trend } from '../../types/insights.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Box } from '../Box';
import { GoalLine } from '../Chart/GoalLine';

export const TREND_PLOT_HEIGHT = 120;

export interface TrendPlotProps {
  trend: Trend;
  nutrient: GoalNutrient;
  dailyGoals: (number | undefined)[];
  maxValue: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A bar for each point, solid where the goal is met, under the goal line. */
export function TrendPlot(props: TrendPlotProps) {
  const { trend, nutrient, dailyGoals, maxValue, selectedIndex, onSelect } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plotLeftRef = useRef(0);
  const height = TREND_PLOT_HEIGHT;
  const plot = { width, height, maxValue };
  const selectedX = ((selectedIndex + 0.5) * width) / trend.points.length;
  const selectedValue = trend.points[selectedIndex]?.summary.averages[nutrient];
  const cursorLength = height - getBarHeight(selectedValue ?? 0, plot);
  const gridPath = [0.5, height / 2, height - 0.5].map(y => `M0 ${y}H${width}`).join('');

  function listValues(isAtGoal: boolean) {
    return trend.points.map(point =>
      isPointAtGoal(point, nutrient) === isAtGoal ? point.summary.averages[nutrient] : null,
    );
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    onSelect(getColumnIndex(nativeEvent.pageX - plotLeftRef.current, trend.points.length, plot));
  }

  /** During a move, Android measures `locationX` from whichever view is under the finger. */
  function startTouch(event: GestureResponderEvent): void {
    plotLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectTouchedPoint(event);
  }

  return (
    <Box
      style={styles.plot}
      testID="trend-plot"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onResponderGrant={startTouch}
      onResponderMove={selectTouchedPoint}
      onStartShouldSetResponder={() => true}
    >
      {width > 0 && (
        <>
          <Svg height={height} width={width}>
            <Path d={gridPath} stroke={colors.rule} />
            <Path
              d={buildBarsPath(listValues(false), plot)}
              fill={colors[nutrient]}
              fillOpacity={0.4}
            />
            <Path d={buildBarsPath(listValues(true), plot)} fill={colors[nutrient]} />
            <Path d={`M${selectedX} 0V${cursorLength}`} stroke={colors.text} strokeWidth={1.5} />
          </Svg>
          <GoalLine color="text" dailyGoals={dailyGoals} plot={plot} />
          <Box background="text" radius="pill" style={[styles.cursorHandle, { left: selectedX }]} />
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so no child may be the target.
  plot: { height: TREND_PLOT_HEIGHT, pointerEvents: 'box-only' },
  cursorHandle: { position: 'absolute', top: 0, width: 10, height: 10, margin: -5 },
});
