import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS, MIN_TOUCH_SIZE } from '../constants/layout.constant';

// React Native's own Animated mounts faster than Reanimated, and a screen has dozens of these.
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;
const PRESSED_SCALE = 0.95;

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function createPressStyle(progress: Animated.Value, isMotionReduced: boolean) {
  const interpolateTo = (pressedValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return {
    opacity: interpolateTo(PRESSED_OPACITY),
    ...(!isMotionReduced && { transform: [{ scale: interpolateTo(PRESSED_SCALE) }] }),
  };
}

/** The base of every control: a 48 dp target that dims and shrinks while pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [pressStyle, setPressStyle] = useState<ReturnType<typeof createPressStyle>>();

  function animateTo(toValue: number): void {
    const duration = isMotionReduced ? 0 : DURATIONS_MS.press;
    Animated.timing(progress, { toValue, duration, useNativeDriver: true }).start();
  }

  function startPress(): void {
    // Most controls are never pressed, so only the first press adds the animated style.
    setPressStyle(pressStyle ?? createPressStyle(progress, isMotionReduced));
    animateTo(1);
  }

  return (
    <AnimatedPressable
      role={role}
      style={[styles.target, pressStyle, props.disabled && styles.disabled, style]}
      onPress={() => onPress()}
      onPressIn={startPress}
      onPressOut={() => animateTo(0)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
