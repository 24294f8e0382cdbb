import type { ColorToken } from '../types/theme.type';
import { Box } from './Box';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorToken;
  trackColor: ColorToken;
  height?: number;
}

/** Decorative and not animated. The text or role around it carries its value. */
export function ProgressBar({ progress, color, trackColor, height = 8 }: ProgressBarProps) {
  return (
    <Box background={trackColor} radius="pill">
      <Box background={color} radius="pill" style={{ height, width: `${progress * 100}%` }} />
    </Box>
  );
}
