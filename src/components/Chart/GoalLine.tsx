import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { buildGoalPath, type ValueAxis } from '../../rules/barChart.rule';
import type { ColorToken } from '../../types/theme.type';
import { Box } from '../Box';

const STROKE_WIDTH = 1.25;

interface GoalLineProps {
  dailyGoals: (number | undefined)[];
  plot: ValueAxis;
  color: ColorToken;
}

/** A dashed line across its parent. It measures the width itself, so the bars render only once. */
export function GoalLine({ dailyGoals, plot, color }: GoalLineProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const path = buildGoalPath(dailyGoals, { ...plot, width });
  // The extra height keeps a line at the top edge from being clipped.
  const height = plot.height + STROKE_WIDTH;
  return (
    <Box
      aria-hidden
      style={styles.overlay}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg height={height} viewBox={`0 ${-STROKE_WIDTH} ${width} ${height}`} width={width}>
          <Path d={path} fill="none" stroke={colors.card} strokeWidth={2 * STROKE_WIDTH} />
          <Path
            d={path}
            fill="none"
            stroke={colors[color]}
            strokeDasharray="4 4"
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: -STROKE_WIDTH, left: 0, right: 0, pointerEvents: 'none' },
});
