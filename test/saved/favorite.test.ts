import { getDay } from '../../src/services/day.service';
import { commitDraft } from '../../src/services/draft.service';
import { quickLog } from '../../src/services/quickLog.service';
import {
  changeSavedMeal,
  listSavedMeals,
  removeSavedMeal,
  restoreSavedMeal,
} from '../../src/services/savedMeal.service';
import { buildItem, createTestContext, TODAY } from '../support/diary.support';
import { commitSavedMeal, readSavedMeal } from './savedMeal.support';

let context;
let favorite;

beforeEach(async () => {
  context = createTestContext();
  const items = [
    buildItem({ name: 'Oats', protein: 10, fiber: 8 }),
    buildItem({ name: 'Quark', protein: 20, fiber: null }),
  ];
  favorite = await commitSavedMeal(context, { name: 'Muesli', items });
});

const getToday = () => getDay(context, TODAY);
const logFavorite = servings =>
  quickLog(context, { kind: 'favorite', date: TODAY, savedMealId: favorite.id, servings });
const changeFavorite = changes => changeSavedMeal(context, { id: favorite.id, changes });

test.each([
  [0.5, 15],
  [1, 30],
  [1.5, 45],
])('%d servings of a favorite with 30 g protein log %d g', async (servings, expectedProtein) => {
  await logFavorite(servings);

  expect((await getToday()).totals.protein).toBe(expectedProtein);
});

test('a lower bound survives logging a favorite', async () => {
  await logFavorite(0.5);

  expect((await getToday()).totals).toMatchObject({ fiber: 4, lowerBounds: ['fiber'] });
});

test('a favorite logged at ½, opened and saved, is still half', async () => {
  await logFavorite(0.5);
  const [meal] = (await getToday()).meals;

  await commitDraft(context, { kind: 'meal', record: meal, isNew: false });

  expect(await getToday()).toMatchObject({ meals: [{ servings: 0.5 }], totals: { protein: 15 } });
});

test('editing a favorite leaves its logged meals unchanged', async () => {
  await logFavorite(1);
  const dayBeforeEdit = await getToday();

  await commitSavedMeal(context, { ...favorite, name: 'Other', items: [buildItem()] });

  expect(await getToday()).toEqual(dayBeforeEdit);
});

test('deleting a favorite leaves its logged meals unchanged', async () => {
  await logFavorite(1);
  const dayBeforeDelete = await getToday();

  await removeSavedMeal(context, favorite.id);

  expect(await listSavedMeals(context)).toEqual([]);
  expect(await getToday()).toEqual(dayBeforeDelete);
});

test('undoing a delete restores the same favorite', async () => {
  await restoreSavedMeal(context, await removeSavedMeal(context, favorite.id));

  expect(await listSavedMeals(context)).toEqual([favorite]);
});

test('concurrent changes to different fields are both kept', async () => {
  await Promise.all([changeFavorite({ name: 'Bircher' }), changeFavorite({ tags: ['quick'] })]);

  expect(await readSavedMeal(context, favorite)).toMatchObject({
    name: 'Bircher',
    tags: ['quick'],
  });
});

test('renaming to a blank name is refused', async () => {
  await expect(changeFavorite({ name: ' ' })).rejects.toThrow('nameRequired');

  expect(await readSavedMeal(context, favorite)).toEqual(favorite);
});
