import { useKeyboardState } from 'react-native-keyboard-controller';
import { useWindowSize } from './useWindowSize';

/** Below this height, measured in text-relative units, the keyboard leaves room for little else. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

/** Whether the keyboard is open on a screen so short that secondary controls should hide. */
export function useIsKeyboardCrowding(): boolean {
  const { height, fontScale } = useWindowSize();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return isKeyboardVisible && height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
