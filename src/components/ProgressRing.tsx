import { memo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { useTheme } from '../hooks/useTheme';
import type { ColorToken } from '../types/theme.type';
import { Box } from './Box';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE_WIDTH = 12;

/** The two round caps add one stroke width, so an open ring needs more to show a gap. */
const MIN_GAP_LENGTH = STROKE_WIDTH * 1.5;

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  /** From 0 to 1. The ring closes only at 1. */
  progress: number;
  color: ColorToken;
}

function getGeometry(size: number) {
  const radius = (size - STROKE_WIDTH) / 2;
  return { radius, circumference: 2 * Math.PI * radius };
}

/** A ring on the dark card, with its children in the center. */
export function ProgressRing({ size, progress, color, children }: ProgressRingProps) {
  const { circumference } = getGeometry(size);
  const arcLength = useAnimatedProgress(
    progress >= 1 ? circumference : progress * (circumference - MIN_GAP_LENGTH),
  );
  return (
    <Box align="center" justify="center" style={{ width: size, height: size }}>
      <RingDrawing arcLength={arcLength} color={color} size={size} />
      {children}
    </Box>
  );
}

interface RingDrawingProps extends Pick<ProgressRingProps, 'size' | 'color'> {
  arcLength: SharedValue<number>;
}

/** New progress arrives through `arcLength`, without a render. */
const RingDrawing = memo(function RingDrawing({ size, color, arcLength }: RingDrawingProps) {
  const { colors } = useTheme();
  const { radius, circumference } = getGeometry(size);
  const animatedProps = useAnimatedProps(
    () => ({
      strokeDashoffset: circumference - arcLength.get(),
      strokeOpacity: arcLength.get() > 0 ? 1 : 0,
    }),
    [arcLength, circumference],
  );
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Box style={styles.drawing}>
      <Svg height={size} width={size}>
        <Circle {...circle} stroke={colors.panelTile} />
        <AnimatedCircle
          {...circle}
          animatedProps={animatedProps}
          stroke={colors[color]}
          strokeDasharray={circumference}
          strokeLinecap="round"
        />
      </Svg>
    </Box>
  );
});

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
