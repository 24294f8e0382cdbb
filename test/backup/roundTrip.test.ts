import { createItems } from '../../src/rules/meal.rule';
import { convertBatchToFood, createSavedMeal } from '../../src/rules/savedMeal.rule';
import { parseBackup } from '../../src/rules/backupReader.rule';
import { findCatalogFoods } from '../../src/services/catalog.service';
import { removeLabelFood, saveLabelFood } from '../../src/services/labelFood.service';
import { quickLog } from '../../src/services/quickLog.service';
import {
  createFavorite,
  listSavedMeals,
  removeSavedMeal,
  updateSavedMeal,
} from '../../src/services/savedMeal.service';
import { seedSampleDiary } from '../../dev/sample/diary.sample';
import {
  createRestoredContext,
  exportBackupText,
  FIXTURE_BACKUP_TEXT,
  readStoredData,
} from '../support/backup.support';
import { buildItem, buildLabel, createTestContext, logMeal, TODAY } from '../support/diary.support';

describe('export then restore gives the same data', () => {
  let context;

  beforeEach(() => {
    context = createTestContext();
  });

  async function expectRoundTrip() {
    const restoredContext = await createRestoredContext(await exportBackupText(context));
    expect(await readStoredData(restoredContext)).toEqual(await readStoredData(context));
  }

  async function logLabelFood(values) {
    const food = await saveLabelFood(context, buildLabel(values));
    await logMeal(context, [{ food, amount: food.defaultAmount }]);
    return food;
  }

  test('for an empty diary', async () => {
    await expectRoundTrip();
  });

  test('for more meals than one write batch holds', async () => {
    await seedSampleDiary(context.platform, { dayCount: 300 });

    await expectRoundTrip();
  });

  test('for a label food whose values are all unknown', async () => {
    await logLabelFood({ basis: 'serving', protein: null, fiber: null, kcal: null });

    await expectRoundTrip();
  });

  test('for a tiny serving with the highest values that a label may have', async () => {
    await logLabelFood({ basis: 'serving', servingGrams: 0.3, protein: 0.3, fiber: 0, kcal: 7 });

    await expectRoundTrip();
  });

  test('for a label food that was edited between two meals', async () => {
    await logLabelFood({ protein: 10 });
    await logLabelFood({ protein: 12 });

    await expectRoundTrip();
  });

  test('for a recent whose label food was deleted', async () => {
    const food = await logLabelFood();
    await removeLabelFood(context, food.ref.id);

    await expectRoundTrip();
  });

  test('for a meal whose favorite was deleted', async () => {
    await createFavorite(context, { name: 'Oats', items: [buildItem()] });
    const [{ id }] = await listSavedMeals(context);
    await quickLog(context, { kind: 'favorite', date: TODAY, savedMealId: id, servings: 0.5 });
    await removeSavedMeal(context, id);

    await expectRoundTrip();
  });

  test('for a favorite that holds a batch with a lower bound', async () => {
    const batch = {
      ...createSavedMeal('batch', context.platform.clock.getNow()),
      name: 'Chili',
      items: [buildItem({ fiber: 60 }), buildItem({ name: 'Sauce', fiber: null })],
    };
    await updateSavedMeal(context, batch);
    const food = convertBatchToFood(batch);
    await createFavorite(context, {
      name: 'Supper',
      items: [{ food, amount: food.defaultAmount }],
    });

    await expectRoundTrip();
  });

  test('for a favorite that an edited serving weight took past 5,000 g', async () => {
    const label = buildLabel({ basis: 'serving', servingGrams: 100 });
    const food = await saveLabelFood(context, label);
    const items = createItems([{ food, amount: food.defaultAmount }], 10);
    await createFavorite(context, { name: 'Party', items });
    await saveLabelFood(context, { ...label, servingGrams: 1000 });
    await removeLabelFood(context, label.id);

    await expectRoundTrip();
  });

  test.each([
    ['60 emoji', '🥑'.repeat(60)],
    ['quotes and SQL', `"Tom's"'); DROP TABLE meals;--\\`],
    ['markup and placeholders', '<b>{{x}}</b> $t(x)'],
    ['right-to-left text', 'شوربة عدس'],
  ])('for a name with %s', async (_description, name) => {
    const food = await logLabelFood({ name });
    await logMeal(context, [{ food, amount: food.defaultAmount }], { name });

    await expectRoundTrip();
  });
});

test('every catalog food is a valid snapshot', async () => {
  const { catalog } = createTestContext();
  const rows = await catalog.execute('SELECT id FROM food');
  const foods = await findCatalogFoods(
    catalog,
    rows.map(row => row.id),
  );
  const foodSnapshots = foods.map((food, id) => ({ id, food }));
  const file = { ...JSON.parse(FIXTURE_BACKUP_TEXT), meals: [], savedMeals: [], foodSnapshots };

  expect(foods.length).toBeGreaterThan(0);
  expect(parseBackup(JSON.stringify(file)).error).toBeUndefined();
});
