import { sumBy } from 'es-toolkit';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { REPORT_HEIGHTS } from '../constants/report.constant';
import type { Report } from '../types/report.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';
import { createTitledBlock, type ReportBlock } from './reportPage.helper';
import { renderPlot } from './reportPlot.helper';

/** One chart for each nutrient, over their shared legend. */
export function renderCharts(
  { points, interval, goalPeriods }: Report,
  formatter: Formatter,
): ReportBlock {
  const { t } = formatter;
  const isWeekly = interval === 'week';
  const charts = GOAL_NUTRIENTS.map(nutrient =>
    createTitledBlock({
      title: markup`<span class="${nutrient}">${t(`nutrients.${nutrient}.name`)}</span>`,
      caption: isWeekly ? t('report.document.weeklyAverages') : t('report.document.gramsPerDay'),
      bodyHeight: REPORT_HEIGHTS.chart,
      body: renderPlot(points, nutrient, formatter),
    }),
  );
  const legend = renderLegend(goalPeriods.length > 0, formatter);
  return {
    height: sumBy(charts, chart => chart.height) + REPORT_HEIGHTS.legend,
    content: markup`${charts.map(chart => chart.content)}${legend}`,
  };
}

function renderLegend(hasGoals: boolean, { t }: Formatter): Markup {
  const goalEntries = markup`
    <li>${renderSwatch('bar met')}${t('nutrients.goalReached')}</li>
    <li>${renderSwatch('bar')}${t('report.document.belowGoal')}</li>
    <li>
      <svg width="21" height="12"><path class="goal-line" d="M0 6H21" /></svg>
      ${t('report.document.goal')}
    </li>`;
  return markup`<ul class="legend muted">
    ${hasGoals && goalEntries}
    <li><b>≥</b>${t('nutrients.includesUnknown')}</li>
    <li><b>?</b>${t('nutrients.unknown')}</li>
  </ul>`;
}

function renderSwatch(className: string): Markup {
  return markup`<svg width="12" height="12">
    <rect class="${className}" x="1" y="1" width="10" height="10" rx="2" />
  </svg>`;
}
