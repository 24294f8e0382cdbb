import { range, round } from 'es-toolkit';
import { REPORT_CONTENT_WIDTH, REPORT_HEIGHTS } from '../constants/report.constant';
import { BAR_WIDTH_RATIO, buildGoalPath, getAxisMax, type PlotArea } from '../rules/barChart.rule';
import { isLowerBound } from '../rules/nutrient.rule';
import { isPointAtGoal } from '../rules/trend.rule';
import type { TrendPoint } from '../types/insights.type';
import type { GoalNutrient, Nutrients } from '../types/nutrient.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';

/** The edges of the area that the bars fill, in CSS pixels. */
const LEFT = 40;
const RIGHT = REPORT_CONTENT_WIDTH;
const TOP = 20;
const BOTTOM = REPORT_HEIGHTS.chart - 20;

const MAX_BAR_WIDTH = 44;
const MAX_GRID_STEP_COUNT = 4;
const GRID_STEP_MULTIPLE = 10;
const MAX_DATE_LABEL_COUNT = 7;
const DATE_LABEL_WIDTH = 64;

/** With more bars than this, their figures would overlap. */
const MAX_FIGURE_COUNT = 14;

interface Plot extends PlotArea {
  points: TrendPoint[];
  nutrient: GoalNutrient;
  columnWidth: number;
  /** Returns the center of the column at `index`. */
  getX: (index: number) => number;
  getY: (grams: number) => number;
}

/** A bar chart as inline SVG. A point without logged days is a gap. */
export function renderPlot(
  points: TrendPoint[],
  nutrient: GoalNutrient,
  formatter: Formatter,
): Markup {
  const gridValues = listGridValues(points, nutrient);
  const area = { width: RIGHT - LEFT, height: BOTTOM - TOP, maxValue: Math.max(...gridValues) };
  const columnWidth = area.width / points.length;
  const plot: Plot = {
    ...area,
    points,
    nutrient,
    columnWidth,
    getX: index => round(LEFT + (index + 0.5) * columnWidth, 1),
    getY: grams => round(BOTTOM - (grams / area.maxValue) * area.height, 1),
  };
  const gridlines = gridValues.map(
    grams => markup`
      <path class="gridline" d="M${LEFT} ${plot.getY(grams)}H${RIGHT}" />
      <text class="scale" x="${LEFT - 6}" y="${plot.getY(grams)}" dy="4">${formatter.formatGramCount(grams)}</text>`,
  );
  return markup`<svg class="chart ${nutrient}" width="${RIGHT}" height="${REPORT_HEIGHTS.chart}">
    ${gridlines}${renderBars(plot)}${renderGoalLine(plot)}
    ${renderFigures(plot, formatter)}${renderDates(plot, formatter)}
  </svg>`;
}

function listGridValues(points: TrendPoint[], nutrient: GoalNutrient): number[] {
  const values = points.flatMap(({ summary }) => [
    summary.averages[nutrient],
    summary.averageGoals[nutrient],
  ]);
  const maxValue = getAxisMax(values);
  const step = getAxisMax([maxValue / MAX_GRID_STEP_COUNT], GRID_STEP_MULTIPLE);
  return range(0, maxValue + step, step);
}

function renderBars({ points, nutrient, columnWidth, getX, getY }: Plot): Markup[] {
  const width = round(Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH), 1);
  return points.flatMap((point, index) => {
    const grams = point.summary.averages[nutrient];
    if (grams === null) {
      return [];
    }
    const className = isPointAtGoal(point, nutrient) ? 'bar met' : 'bar';
    const x = round(getX(index) - width / 2, 1);
    // A logged zero keeps a hairline, which distinguishes it from a gap.
    const y = Math.min(getY(grams), BOTTOM - 1);
    return markup`<rect class="${className}" x="${x}" y="${y}" width="${width}" height="${round(BOTTOM - y, 1)}" rx="2" />`;
  });
}

/** The line steps where the goal changed, and has a gap wherever the bars have one. */
function renderGoalLine(plot: Plot): Markup {
  const goals = plot.points.map(point => point.summary.averageGoals[plot.nutrient]);
  const path = buildGoalPath(goals, plot);
  return markup`<path class="goal-line" transform="translate(${LEFT} ${TOP})" d="${path}" />`;
}

/** The figures form a row above the bars, where the goal line cannot cross them. */
function renderFigures({ points, nutrient, getX }: Plot, { formatFigure }: Formatter): Markup[] {
  return points.flatMap(({ summary: { loggedDayCount, averages, averageGoals } }, index) => {
    const text =
      points.length <= MAX_FIGURE_COUNT
        ? formatFigure(averages, nutrient, { goal: averageGoals[nutrient] })
        : getUncertaintySymbol(averages, nutrient);
    return loggedDayCount > 0 && text !== null
      ? markup`<text class="figure" x="${getX(index)}" y="${TOP}" dy="-6">${text}</text>`
      : [];
  });
}

function getUncertaintySymbol(nutrients: Nutrients, nutrient: GoalNutrient): string | null {
  if (nutrients[nutrient] === null) {
    return '?';
  }
  return isLowerBound(nutrients, nutrient) ? '≥' : null;
}

function renderDates({ points, getX }: Plot, { formatDate }: Formatter): Markup[] {
  const interval = Math.ceil(points.length / MAX_DATE_LABEL_COUNT);
  return points.flatMap(({ range: { start } }, index) =>
    index % interval === 0 && getX(index) + DATE_LABEL_WIDTH / 2 <= RIGHT
      ? markup`<text x="${getX(index)}" y="${BOTTOM}" dy="15">${formatDate(start, 'short')}</text>`
      : [],
  );
}
