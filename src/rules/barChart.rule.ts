import { clamp, isNotNil } from 'es-toolkit';

/** Grams for each column of a chart, from left to right. A column without a value is a gap. */
type Series = (number | null | undefined)[];

export interface ValueAxis {
  height: number;
  /** The grams at the top edge. */
  maxValue: number;
}

export interface PlotArea extends ValueAxis {
  width: number;
}

/** The share of its column that a bar fills. */
export const BAR_WIDTH_RATIO = 0.7;

/** Keeps a logged day of zero grams distinct from an unlogged one. */
const MIN_BAR_HEIGHT = 3;

/** Returns the smallest positive multiple of `step` that no value exceeds. */
export function getAxisMax(values: Series, step = 1): number {
  return Math.ceil(Math.max(step, ...values.filter(isNotNil)) / step) * step;
}

export function getBarHeight(value: number, { height, maxValue }: ValueAxis): number {
  return Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height);
}

export function getColumnIndex(x: number, columnCount: number, { width }: PlotArea): number {
  return clamp(Math.floor((x / width) * columnCount), 0, columnCount - 1);
}

/** Returns an SVG path that steps where the goal changes, and breaks at a column without one. */
export function buildGoalPath(goals: (number | undefined)[], plot: PlotArea): string {
  // The extra entry ends the line at the right edge.
  const commands = [...goals, undefined].map((goal, index) => {
    const previousGoal = goals[index - 1];
    if (goal === previousGoal) {
      return '';
    }
    const x = (index * plot.width) / goals.length;
    if (goal === undefined) {
      return `H${x}`;
    }
    const y = plot.height - getBarHeight(goal, plot);
    return previousGoal === undefined ? `M${x} ${y}` : `H${x}V${y}`;
  });
  return commands.join('');
}

/** Returns one SVG path with a round-topped bar for each value. */
export function buildBarsPath(values: Series, plot: PlotArea): string {
  const columnWidth = plot.width / values.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const bars = values.map((value, index) => {
    if (!isNotNil(value)) {
      return '';
    }
    const left = (index + 0.5) * columnWidth - barWidth / 2;
    const right = left + barWidth;
    const top = plot.height - getBarHeight(value, plot);
    const radius = Math.min(MIN_BAR_HEIGHT, barWidth / 2);
    return [
      `M${left} ${plot.height}V${top + radius}`,
      `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
      `Q${right} ${top} ${right} ${top + radius}V${plot.height}Z`,
    ].join('');
  });
  return bars.join('');
}
