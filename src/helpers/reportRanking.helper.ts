import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { REPORT_HEIGHTS } from '../constants/report.constant';
import { listTopTallies } from '../rules/ranking.rule';
import type { GoalNutrient } from '../types/nutrient.type';
import type { FoodTally, MealTally } from '../types/summary.type';
import type { Formatter } from './format.helper';
import { markup, type Markup } from './reportMarkup.helper';
import { createTitledBlock, type ReportBlock } from './reportPage.helper';

type Tally = FoodTally | MealTally;

/** The largest contributors to protein and to fiber, side by side. */
export function renderRanking(title: string, tallies: Tally[], formatter: Formatter): ReportBlock {
  const topTallies = {
    protein: listTopTallies(tallies, 'protein'),
    fiber: listTopTallies(tallies, 'fiber'),
  };
  const rowCount = Math.max(topTallies.protein.length, topTallies.fiber.length, 1);
  const tables = GOAL_NUTRIENTS.map(nutrient =>
    renderTable(topTallies[nutrient], nutrient, formatter),
  );
  return createTitledBlock({
    title,
    caption: formatter.t('report.document.rankingCaption'),
    bodyHeight: REPORT_HEIGHTS.row + rowCount * REPORT_HEIGHTS.rankingRow,
    body: markup`<div class="rankings columns">${tables}</div>`,
  });
}

function renderTable(tallies: Tally[], nutrient: GoalNutrient, formatter: Formatter): Markup {
  const { t, formatGrams, formatNumber } = formatter;
  const rows = tallies.map(
    tally => markup`<tr>
      <td><div class="name">${renderName(tally, formatter)}</div></td>
      <td class="muted">${formatNumber(tally.count)}×</td>
      <td><b>${formatGrams(tally.totals, nutrient)}</b></td>
    </tr>`,
  );
  const emptyRow = markup`<tr><td class="muted" colspan="3">${t('report.document.noRanking')}</td></tr>`;
  return markup`<div>
    <table>
      <thead><tr>
        <th class="${nutrient}">${t(`nutrients.${nutrient}.name`)}</th>
        <th style="width: 12%"></th>
        <th style="width: 23%"></th>
      </tr></thead>
      <tbody>${rows.length > 0 ? rows : emptyRow}</tbody>
    </table>
  </div>`;
}

/** Unnamed meals are tallied by their foods, so those identify them. */
function renderName(tally: Tally, formatter: Formatter): Markup {
  const { formatFoodName, formatFoodNames, formatMealName } = formatter;
  if ('food' in tally) {
    return markup`${formatFoodName(tally.food)}`;
  }
  const { meal } = tally;
  return meal.name === null
    ? markup`${formatMealName(meal)} <span class="muted">· ${formatFoodNames(meal.items)}</span>`
    : markup`${meal.name}`;
}
