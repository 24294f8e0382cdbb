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

function createPressFeedback(isMotionReduced: boolean) {
  const progress = new Animated.Value(0);
  const interpolateTo = (pressedValue: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  const animateTo = (toValue: number) =>
    Animated.timing(progress, {
      toValue,
      duration: isMotionReduced ? 0 : DURATIONS_MS.press,
      useNativeDriver: true,
    }).start();

  return {
    onPressIn: () => animateTo(1),
    onPressOut: () => animateTo(0),
    style: {
      opacity: interpolateTo(PRESSED_OPACITY),
      ...(!isMotionReduced && { transform: [{ scale: interpolateTo(PRESSED_SCALE) }] }),
    },
  };
}

/** The base of every control: a 48 dp target that dims and shrinks while pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [feedback] = useState(() => createPressFeedback(isMotionReduced));
  return (
    <AnimatedPressable
      role={role}
      style={[styles.target, feedback.style, props.disabled && styles.disabled, style]}
      onPress={() => onPress()}
      onPressIn={feedback.onPressIn}
      onPressOut={feedback.onPressOut}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
