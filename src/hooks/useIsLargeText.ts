import { useWindowSize } from './useWindowSize';

/** Below this width, measured in text-relative units, two columns of text no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether the text is so large for this screen that rows should become columns. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
