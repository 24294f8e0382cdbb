import { getWeekRange } from '../../src/helpers/date.helper';
import { roundAgainstGoals } from '../../src/rules/summary.rule';
import { getWeek } from '../../src/services/week.service';
import { createTestContext } from '../support/diary.support';
import { logDays, saveGoalsOn } from './week.support';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

let context;

beforeEach(() => {
  context = createTestContext();
});

async function getSummary() {
  return (await getWeek(context, WEEK)).summary;
}

test.each([
  ['DE', { start: '2027-01-04', end: '2027-01-10' }],
  ['US', { start: '2027-01-10', end: '2027-01-16' }],
])('the week of Sunday 10 January follows region %s', (regionCode, expectedRange) => {
  expect(getWeekRange('2027-01-10', regionCode)).toEqual(expectedRange);
});

test('averages cover the logged days only', async () => {
  await logDays(context, '2027-01-04', '2027-01-07', { fiber: 30 });

  expect(await getSummary()).toMatchObject({
    dayCount: 7,
    loggedDayCount: 4,
    averages: { fiber: 30 },
  });
});

test('a week without meals has unknown averages, not zero', async () => {
  expect((await getSummary()).averages).toMatchObject({ protein: null, fiber: null, kcal: null });
});

test('a day with unknown fiber is incomplete and makes the average a lower bound', async () => {
  await logDays(context, '2027-01-04', '2027-01-04', { fiber: 30 });
  await logDays(context, '2027-01-05', '2027-01-05', { fiber: null });

  expect(await getSummary()).toMatchObject({
    incompleteDayCount: 1,
    averages: { fiber: 15, lowerBounds: ['fiber'] },
  });
});

test('unknown kcal alone does not make a day incomplete', async () => {
  await logDays(context, '2027-01-04', '2027-01-04', { kcal: null });

  expect((await getSummary()).incompleteDayCount).toBe(0);
});

test('each day counts against the goal that it had', async () => {
  await saveGoalsOn(context, '2027-01-04', 84, 5);
  await saveGoalsOn(context, '2027-01-05', 120, 5);
  await logDays(context, '2027-01-04', '2027-01-05', { protein: 90, fiber: 5 });

  expect((await getSummary()).metDayCounts).toEqual({ protein: 1, fiber: 2, both: 1 });
});

test('an average just under its goal is not rounded up to it', async () => {
  await saveGoalsOn(context, '2027-01-04', 84, 25);
  await logDays(context, '2027-01-04', '2027-01-05', { fiber: 24.97 });
  const { averages, averageGoals } = await getSummary();

  expect(roundAgainstGoals(averages, averageGoals).fiber).toBe(24.9);
});
