import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { REPORT_COLORS, REPORT_CONTENT_WIDTH, REPORT_HEIGHTS } from '../constants/report.constant';
import type { GoalNutrient } from '../types/nutrient.type';
import type { Report } from '../types/report.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';
import type { ReportBlock } from './reportPage.helper';

/** The dark card. Its text is SVG too, so that it stays light when backgrounds are not printed. */
export function renderBanner({ range }: Report, { t, formatDateRange }: Formatter): ReportBlock {
  const { panel, onPanel, onPanelMuted, proteinOnPanel, fiberOnPanel } = REPORT_COLORS;
  const height = REPORT_HEIGHTS.banner;
  const content = markup`
    <svg width="${REPORT_CONTENT_WIDTH}" height="${height}" fill="${onPanel}">
      <rect width="100%" height="100%" rx="16" fill="${panel}" />
      <text x="22" y="39" class="serif" font-size="22">${t('report.document.title')}</text>
      <text x="22" y="62" font-size="14" fill="${onPanelMuted}">${formatDateRange(range, 'shortWithYear')}</text>
      <g transform="translate(${REPORT_CONTENT_WIDTH - 76} 8)">
        <g fill="none" stroke-width="4" stroke="${proteinOnPanel}">
          <circle cx="18.5" cy="24" r="8.5" />
          <circle cx="29.5" cy="24" r="8.5" stroke="${fiberOnPanel}" />
          <path d="M18.5 15.5a8.5 8.5 0 0 1 8.5 8.5" />
        </g>
        <text x="24" y="54" class="serif" font-size="14" text-anchor="middle">${t('common.appName')}</text>
      </g>
    </svg>`;
  return { height, content };
}

export function renderSummary(report: Report, formatter: Formatter): ReportBlock {
  const { t, formatKcal, formatNumber } = formatter;
  const { dayCount, loggedDayCount, metDayCounts, incompleteDayCount, averages } = report.summary;
  const hasGoals = report.goalPeriods.length > 0;
  const loggedText = t('report.partOfTotal', { part: loggedDayCount, total: dayCount });
  const metText = t('report.partOfTotal', { part: metDayCounts.both, total: loggedDayCount });
  const content = markup`
    <div class="columns">
      ${GOAL_NUTRIENTS.map(nutrient => renderTile(report, nutrient, formatter))}
    </div>
    <dl class="facts columns">
      ${renderFact(t('report.document.loggedDays'), loggedText)}
      ${hasGoals && renderFact(t('report.document.bothGoalsMet'), metText)}
      ${renderFact(t('report.document.incompleteDays'), formatNumber(incompleteDayCount))}
      ${renderFact(t('report.document.averageEnergy'), formatKcal(averages))}
    </dl>`;
  return { height: REPORT_HEIGHTS.summary, content };
}

function renderTile(
  { summary }: Report,
  nutrient: GoalNutrient,
  { t, formatGrams }: Formatter,
): Markup {
  const goal = summary.averageGoals[nutrient];
  const counts = { part: summary.metDayCounts[nutrient], count: summary.loggedDayCount };
  return markup`
    <div class="tile ${nutrient}">
      <h2>${t(`nutrients.${nutrient}.name`)}</h2>
      <strong>${formatGrams(summary.averages, nutrient, { goal })}</strong>
      <p>${t('share.averageOver', { count: summary.loggedDayCount })}</p>
      <p><b>${goal === undefined ? t('report.document.noGoal') : t('share.goalMetOn', counts)}</b></p>
    </div>`;
}

function renderFact(label: string, value: string): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;
}
