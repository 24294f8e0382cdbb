import { chunk } from 'es-toolkit';
import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { REPORT_HEIGHTS } from '../constants/report.constant';
import { isIncomplete } from '../rules/nutrient.rule';
import { isDayAtGoal } from '../rules/summary.rule';
import type { Day } from '../types/meal.type';
import type { GoalNutrient } from '../types/nutrient.type';
import type { Report, ReportRow } from '../types/report.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';
import { createTitledBlock, MAX_TABLE_ROW_COUNT, type ReportBlock } from './reportPage.helper';

interface Table {
  title: string;
  caption: string;
  headerCells: Markup;
  rows: Markup[];
}

/** Returns one block for each page of `rows`, and none for an empty table. */
function splitTable({ title, caption, headerCells, rows }: Table): ReportBlock[] {
  return chunk(rows, MAX_TABLE_ROW_COUNT).map(pageRows =>
    createTitledBlock({
      title,
      caption,
      bodyHeight: (pageRows.length + 1) * REPORT_HEIGHTS.row,
      body: markup`<table><thead><tr>${headerCells}</tr></thead><tbody>${pageRows}</tbody></table>`,
    }),
  );
}

export function renderGoalTable({ goalPeriods }: Report, formatter: Formatter): ReportBlock[] {
  const { t, formatGramCount } = formatter;
  return splitTable({
    title: t('report.document.goals'),
    caption: t('report.document.gramsPerDay'),
    headerCells: markup`
      <th style="width: 50%">${t('report.period')}</th>
      <th class="protein">${t('nutrients.protein.name')}</th>
      <th class="fiber">${t('nutrients.fiber.name')}</th>`,
    rows: goalPeriods.map(
      period => markup`<tr>
        <td>${formatter.formatDates(period)}</td>
        <td>${formatGramCount(period.protein)}</td>
        <td>${formatGramCount(period.fiber)}</td>
      </tr>`,
    ),
  });
}

export function renderDayTable({ rows, goalPeriods }: Report, formatter: Formatter): ReportBlock[] {
  const { t } = formatter;
  return splitTable({
    title: t('report.document.days'),
    caption: goalPeriods.length > 0 ? `✓ ${t('nutrients.goalReached')}` : '',
    headerCells: markup`
      <th style="width: 24%">${t('report.document.date')}</th>
      <th style="width: 12%">${t('today.meals')}</th>
      <th class="protein">${t('nutrients.protein.name')}</th><th style="width: 3%"></th>
      <th class="fiber">${t('nutrients.fiber.name')}</th><th style="width: 3%"></th>
      <th class="kcal">${t('nutrients.kcal.name')}</th>
      <th style="width: 17%"></th>`,
    rows: rows.map(row => renderDayRow(row, formatter)),
  });
}

function renderDayRow({ day, ...range }: ReportRow, formatter: Formatter): Markup {
  const { t, formatDateTitle, formatFigure } = formatter;
  const weekday = range.start === range.end ? formatDateTitle(range.start, 'weekday') : '';
  const dates = markup`<span class="weekday">${weekday}</span> ${formatter.formatDates(range)}`;
  if (day === null) {
    return markup`<tr class="muted">
      <td colspan="7">${dates}</td>
      <td class="remark">${t('share.notLogged')}</td>
    </tr>`;
  }
  const { meals, totals } = day;
  return markup`<tr>
    <td>${dates}</td>
    <td>${meals.length}</td>
    ${GOAL_NUTRIENTS.map(nutrient => renderNutrientCells(day, nutrient, formatter))}
    <td>${totals.kcal === null ? t('nutrients.unknown') : formatFigure(totals, 'kcal')}</td>
    <td class="remark muted">${isIncomplete(totals) && t('report.document.incomplete')}</td>
  </tr>`;
}

function renderNutrientCells(day: Day, nutrient: GoalNutrient, { formatGrams }: Formatter): Markup {
  const grams = formatGrams(day.totals, nutrient, { goal: day.goals?.[nutrient] });
  return isDayAtGoal(day, nutrient)
    ? markup`<td class="${nutrient}"><b>${grams}</b></td><td class="check ${nutrient}">✓</td>`
    : markup`<td>${grams}</td><td></td>`;
}
