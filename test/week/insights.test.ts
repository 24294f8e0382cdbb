import { shiftDate } from '../../src/helpers/date.helper';
import { buildBarsPath, buildGoalPath, getColumnIndex } from '../../src/rules/barChart.rule';
import { getInsights } from '../../src/services/insights.service';
import { buildItem, createTestContext, logMeal, TODAY } from '../support/diary.support';
import { logDays } from './week.support';

let context;

beforeEach(() => {
  context = createTestContext();
});

function getRecentInsights(dayCount = 30) {
  const range = { start: shiftDate(TODAY, 1 - dayCount), end: TODAY };
  return getInsights(context, { range, regionCode: 'DE' });
}

async function listTopFoodNames(nutrient) {
  const { rankings } = await getRecentInsights();
  return rankings[nutrient].foods.map(({ food }) => food.names.en);
}

describe('rankings', () => {
  test('foods rank by what they contributed in total, for each nutrient', async () => {
    await logDays(context, '2027-01-05', TODAY, { name: 'Yogurt', protein: 10, fiber: 1 });
    await logMeal(context, [buildItem({ name: 'Beans', protein: 25, fiber: 15 })]);

    expect(await listTopFoodNames('protein')).toEqual(['Yogurt', 'Beans']);
    expect(await listTopFoodNames('fiber')).toEqual(['Beans', 'Yogurt']);
  });

  test.each([0, null])('a food with fiber %s is not a top food for fiber', async fiber => {
    await logMeal(context, [buildItem({ fiber })]);

    expect(await listTopFoodNames('fiber')).toEqual([]);
  });

  test('at most five foods are listed', async () => {
    const items = [1, 2, 3, 4, 5, 6].map(protein => buildItem({ name: `${protein} g`, protein }));
    await logMeal(context, items);

    expect(await listTopFoodNames('protein')).toEqual(['6 g', '5 g', '4 g', '3 g', '2 g']);
  });

  test('unnamed meals are the same meal if they have the same foods in any order', async () => {
    const [oats, milk] = [buildItem({ name: 'Oats' }), buildItem({ name: 'Milk' })];
    await logMeal(context, [oats, milk]);
    await logMeal(context, [milk, oats]);
    await logMeal(context, [milk]);

    expect((await getRecentInsights()).rankings.protein.meals).toMatchObject([
      { count: 2, totals: { protein: 40 } },
      { count: 1, totals: { protein: 10 } },
    ]);
  });

  test('named meals are the same meal if they have the same name', async () => {
    await logMeal(context, [buildItem({ name: 'Oats' })], { name: 'Porridge' });
    await logMeal(context, [buildItem({ name: 'Millet' })], { name: 'porridge' });

    expect((await getRecentInsights()).rankings.fiber.meals).toMatchObject([{ count: 2 }]);
  });
});

describe('trends', () => {
  test.each([30, 90])('a trend of %i days has a point for each day', async dayCount => {
    expect((await getRecentInsights(dayCount)).trend.points).toHaveLength(dayCount);
  });

  test('an unlogged day is a gap, and a day without fiber is a zero', async () => {
    await logMeal(context, [buildItem({ fiber: 0 })]);
    const { points } = (await getRecentInsights()).trend;

    expect(points.slice(-2).map(({ summary }) => summary.averages.fiber)).toEqual([null, 0]);
  });

  test('a year has a point for each calendar week, cut at both ends', async () => {
    const ranges = (await getRecentInsights(365)).trend.points.map(point => point.range);

    expect([ranges[0], ranges[1], ranges.at(-1)]).toEqual([
      { start: '2026-01-08', end: '2026-01-11' },
      { start: '2026-01-12', end: '2026-01-18' },
      { start: '2027-01-04', end: TODAY },
    ]);
  });

  test('a weekly point averages its logged days', async () => {
    await logDays(context, '2027-01-04', '2027-01-05', { fiber: 30 });
    const { summary } = (await getRecentInsights(365)).trend.points.at(-1);

    expect(summary).toMatchObject({ loggedDayCount: 2, averages: { fiber: 30 } });
  });
});

describe('chart geometry', () => {
  const plot = { width: 400, height: 100, maxValue: 100 };

  test('the goal line steps on the day that the goal changed', () => {
    expect(buildGoalPath([60, 60, 60, 80], plot)).toBe('M0 40H300V20H400');
  });

  test('the goal line breaks at a column without a goal', () => {
    expect(buildGoalPath([60, undefined, 80, undefined], plot)).toBe('M0 40H100M200 20H300');
  });

  test('there is no goal line without goals', () => {
    expect(buildGoalPath([undefined, undefined], plot)).toBe('');
  });

  test('a zero has a bar and a gap has none', () => {
    expect(buildBarsPath([50, null, 0], plot).match(/M/g)).toHaveLength(2);
  });

  test('a touch past either edge selects the outermost column', () => {
    expect([-20, 150, 420].map(x => getColumnIndex(x, 4, plot))).toEqual([0, 1, 3]);
  });
});
