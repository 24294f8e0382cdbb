import { getDay } from '../../src/services/day.service';
import { getLogAgainSuggestions } from '../../src/services/logAgain.service';
import { quickLog, undoQuickLog } from '../../src/services/quickLog.service';
import { getRecentFoods } from '../../src/services/recent.service';
import { createTestContext, findCatalogFood, logMeal, TODAY } from '../support/diary.support';

let context;
let yogurt;
let apple;

async function findFoodAmount(query) {
  const food = await findCatalogFood(context, query);
  return { food, amount: food.defaultAmount };
}

beforeEach(async () => {
  context = createTestContext();
  yogurt = await findFoodAmount('yogurt');
  apple = await findFoodAmount('apple');
});

const logFood = foodAmount =>
  quickLog(context, { kind: 'food', date: TODAY, foodAmount, joinsRecentMeal: true });

const listItemCounts = async () =>
  (await getDay(context, TODAY)).meals.map(meal => meal.items.length);

function logMealAt(dateTime, items) {
  context.platform.clock.setNow(dateTime);
  return logMeal(context, items, { date: dateTime.slice(0, 10) });
}

function getSuggestionsAt(dateTime) {
  context.platform.clock.setNow(dateTime);
  return getLogAgainSuggestions(context);
}

describe('a food logged with one tap', () => {
  test('joins the meal logged in the last 30 minutes', async () => {
    await logFood(yogurt);
    context.platform.clock.setNow('2027-01-07T12:59');
    await logFood(apple);
    expect(await listItemCounts()).toEqual([2]);
  });

  test('starts a new meal after 30 minutes', async () => {
    await logFood(yogurt);
    context.platform.clock.setNow('2027-01-07T13:01');
    await logFood(apple);
    expect(await listItemCounts()).toEqual([1, 1]);
  });

  test('leaves the rest of the meal when undone', async () => {
    await logFood(yogurt);
    await undoQuickLog(context, await logFood(apple));
    expect(await listItemCounts()).toEqual([1]);
  });

  test('leaves no meal when it started one and is undone', async () => {
    await undoQuickLog(context, await logFood(apple));
    expect(await listItemCounts()).toEqual([]);
  });

  test('leaves no recent when undone', async () => {
    await undoQuickLog(context, await logFood(apple));
    expect((await getRecentFoods(context)).foods).toEqual([]);
  });
});

describe('"Log again"', () => {
  test('offers first what is eaten around this hour', async () => {
    await logMealAt('2027-01-06T07:30', [yogurt]);
    await logMealAt('2027-01-06T16:00', [apple]);
    expect((await getSuggestionsAt('2027-01-07T08:00'))[0].foodAmount).toEqual(yogurt);
    expect((await getSuggestionsAt('2027-01-07T15:30'))[0].foodAmount).toEqual(apple);
  });

  test('offers a meal that was eaten twice', async () => {
    await logMealAt('2027-01-05T07:30', [yogurt, apple]);
    const meal = await logMealAt('2027-01-06T07:30', [apple, yogurt]);
    expect((await getSuggestionsAt('2027-01-07T08:00'))[0]).toMatchObject({ kind: 'meal', meal });
  });

  test('keeps its order when one of its foods is logged', async () => {
    await logMealAt('2027-01-06T12:00', [yogurt, apple]);
    const suggestions = await getSuggestionsAt('2027-01-07T12:30');
    await logFood(apple);
    expect(await getLogAgainSuggestions(context)).toEqual(suggestions);
  });
});
