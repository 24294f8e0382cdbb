import { useWindowSize } from './useWindowSize';

/** Below this width, measured in text-relative units, one long word takes a whole line. */
const MIN_DECORATED_WIDTH = 190;

/** Whether the text is so large for this screen that icons and padding must give way to it. */
export function useIsVeryLargeText(): boolean {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < MIN_DECORATED_WIDTH;
}
