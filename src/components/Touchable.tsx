import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useState, type ReactNode } from 'react';
import { DURATIONS_MS, MIN_TOUCH_SIZE } from '../constants/layout.constant';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 dp target that dims and shrinks while pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedOpacity = isPressed ? 0.75 : 1;
  return (
    <AnimatedPressable
      role={role}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        {
          minHeight: MIN_TOUCH_SIZE,
          minWidth: MIN_TOUCH_SIZE,
          justifyContent: 'center',
          opacity: props.disabled ? 0.45 : pressedOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.95 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: DURATIONS_MS.press,
        },
        style,
      ]}
      {...props}
    />
  );
}
