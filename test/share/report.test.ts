import { LANGUAGES } from '../../src/constants/language.constant';
import { saveGoals } from '../../src/services/goal.service';
import {
  buildGoals,
  buildItem,
  createTestContext,
  findCatalogFood,
  logMeal,
} from '../support/diary.support';
import { generateReport, getText, listElements } from './report.support';

let context;

beforeEach(() => {
  context = createTestContext();
});

function listBars(document, chartIndex) {
  return listElements(document.getElementsByClassName('chart')[chartIndex], 'rect');
}

describe('figures', () => {
  test('averages are over logged days and say so', async () => {
    await logMeal(context, [buildItem({ protein: 20 })], { date: '2027-01-02' });
    await logMeal(context, [buildItem({ protein: 40 })], { date: '2027-01-05' });

    const { text } = await generateReport(context);

    expect(text).toContain('Protein 30 g Average of 2 logged days');
    expect(text).toContain('2 of 7');
  });

  test('a day that includes an unknown is a lower bound and is marked incomplete', async () => {
    await logMeal(context, [buildItem({ fiber: 4 }), buildItem({ name: 'Bar', fiber: null })]);

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Thu Jan 7, 2027', '1', '20 g', '≥ 4 g', '≈ 200', 'incomplete']);
  });

  test('an average that includes an unknown day is a lower bound', async () => {
    await logMeal(context, [buildItem({ fiber: 10 })], { date: '2027-01-06' });
    await logMeal(context, [buildItem({ name: 'Bar', fiber: null })]);

    expect((await generateReport(context)).text).toContain('Fiber ≥ 5 g Average of 2 logged days');
  });

  test('a day with only unknown fiber reads unknown and has no fiber bar', async () => {
    await logMeal(context, [buildItem({ fiber: null })]);

    const { rows, document } = await generateReport(context);

    expect(rows).toContainEqual(['Thu Jan 7, 2027', '1', '10 g', 'unknown', '≈ 100', 'incomplete']);
    expect(listBars(document, 1)).toHaveLength(0);
  });

  test('unknown kcal alone does not make a day incomplete', async () => {
    await logMeal(context, [buildItem({ kcal: null })]);

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Thu Jan 7, 2027', '1', '10 g', '5 g', 'unknown']);
  });

  test('unlogged days are gaps in the chart', async () => {
    await logMeal(context, [buildItem()]);

    expect(listBars((await generateReport(context)).document, 0)).toHaveLength(1);
  });

  test('consecutive unlogged days share one row', async () => {
    await logMeal(context, [buildItem()]);

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Jan 1, 2027 – Jan 6, 2027', 'not logged']);
  });

  test('only the sources of logged foods are listed', async () => {
    const food = { ...(await findCatalogFood(context, 'lentils')), source: 'finnish' };
    await logMeal(context, [{ food, amount: food.defaultAmount }]);

    const { text } = await generateReport(context);

    expect(text).toContain('Fineli');
    expect(text).not.toContain('USDA');
  });
});

describe('goals', () => {
  async function raiseProteinGoalOnTuesday() {
    context.platform.clock.setNow('2027-01-04T08:00');
    await saveGoals(context, buildGoals(84, 30));
    context.platform.clock.setNow('2027-01-05T08:00');
    await saveGoals(context, buildGoals(120, 30));
  }

  test('each goal is listed with the dates that it covered', async () => {
    await raiseProteinGoalOnTuesday();
    await logMeal(context, [buildItem()]);

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Jan 1, 2027 – Jan 4, 2027', '84 g', '30 g']);
    expect(rows).toContainEqual(['Jan 5, 2027 – Jan 7, 2027', '120 g', '30 g']);
  });

  test('a day is compared with the goal that applied on it', async () => {
    await raiseProteinGoalOnTuesday();
    await logMeal(context, [buildItem({ protein: 90 })], { date: '2027-01-04' });
    await logMeal(context, [buildItem({ protein: 90 })], { date: '2027-01-05' });

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Mon Jan 4, 2027', '1', '90 g', '✓', '5 g', '≈ 100']);
    expect(rows).toContainEqual(['Tue Jan 5, 2027', '1', '90 g', '5 g', '≈ 100']);
  });

  test('rounding never shows a missed goal as met', async () => {
    await saveGoals(context, buildGoals(84, 25));
    await logMeal(context, [buildItem({ fiber: 24.96 })]);

    const { rows } = await generateReport(context);

    expect(rows).toContainEqual(['Thu Jan 7, 2027', '1', '10 g', '24.9 g', '≈ 100']);
  });

  test('a diary without goals says so', async () => {
    await logMeal(context, [buildItem()]);

    const { text } = await generateReport(context);

    expect(text).toContain('No goal set');
    expect(text).not.toContain('Goal met');
  });
});

describe('pages', () => {
  test.each([
    ['US', { width: 612, height: 792 }],
    ['MX', { width: 612, height: 792 }],
    ['GB', { width: 595, height: 842 }],
    ['BR', { width: 595, height: 842 }],
  ])('the page size in region %s is %j', async (regionCode, expectedSize) => {
    const deviceLocale = { languageCodes: ['en'], regionCode, uses24HourClock: true };
    context = createTestContext({ locale: { getDeviceLocale: () => deviceLocale } });
    await logMeal(context, [buildItem()]);

    expect((await generateReport(context)).pageSize).toEqual(expectedSize);
  });

  test('every page has its number and the disclaimer', async () => {
    await logMeal(context, [buildItem()]);

    const { document } = await generateReport(context);

    expect(listElements(document, 'footer').map(getText)).toEqual([
      expect.stringMatching(/Page 1 of 2 .*does not diagnose/),
      expect.stringMatching(/Page 2 of 2 .*does not diagnose/),
    ]);
  });

  test.each(LANGUAGES)('the report in language %s has no unresolved text', async language => {
    await saveGoals(context, buildGoals(84, 30));
    await logMeal(context, [buildItem()]);

    const { document, text } = await generateReport(context, { languageTag: `${language}-CH` });

    expect(document.documentElement.getAttribute('lang')).toBe(language);
    expect(text).not.toMatch(/\{\{|report\.|share\.|undefined|NaN/);
  });
});
