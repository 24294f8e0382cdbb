import { getWeekRange, listDates, shiftDate, toDateKey } from '../../src/helpers/date.helper';
import { getDay } from '../../src/services/day.service';
import { saveGoals } from '../../src/services/goal.service';
import { getInsights } from '../../src/services/insights.service';
import { quickLog } from '../../src/services/quickLog.service';
import { getStreaks } from '../../src/services/streak.service';
import { getFirstEligibleWeek, getWeek } from '../../src/services/week.service';
import { createRestoredContext, exportBackupText } from '../support/backup.support';
import { buildGoals, buildItem, createTestContext, logMeal } from '../support/diary.support';
import { createTestFormatter } from '../support/formatter.support';

// Jest gives a test a copy of `process.env`, and only the original changes the time zone.
const { env } = process.getBuiltinModule('process');
const SYSTEM_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const LOS_ANGELES = 'America/Los_Angeles';
const BERLIN = 'Europe/Berlin';
const SAO_PAULO = 'America/Sao_Paulo';
const AUCKLAND = 'Pacific/Auckland';

/** All are Sundays. In São Paulo the clocks changed at midnight, so two of them have no 00:00. */
const CLOCK_CHANGES = [
  [LOS_ANGELES, '2027-03-14'],
  [LOS_ANGELES, '2027-11-07'],
  [BERLIN, '2027-03-28'],
  [BERLIN, '2027-10-31'],
  [SAO_PAULO, '2017-10-15'],
  [SAO_PAULO, '2018-02-18'],
  [SAO_PAULO, '2018-11-04'],
  [AUCKLAND, '2027-04-04'],
  [AUCKLAND, '2027-09-26'],
];

/** This New Year's Day is a Sunday too. */
const NEW_YEARS = [LOS_ANGELES, BERLIN, SAO_PAULO, AUCKLAND].map(zone => [zone, '2023-01-01']);

/** The reference for `shiftDate`. UTC has no clock changes. */
function shiftDateInUtc(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

let context;

beforeEach(() => {
  context = createTestContext();
});

afterAll(() => {
  env.TZ = SYSTEM_TIME_ZONE;
});

test.each(CLOCK_CHANGES)('the runtime has the clock change of %s on %s', (timeZone, date) => {
  env.TZ = timeZone;
  const getNoonOffset = day => new Date(`${day}T12:00`).getTimezoneOffset();

  expect(getNoonOffset(date)).not.toBe(getNoonOffset(shiftDateInUtc(date, -1)));
});

describe.each([...CLOCK_CHANGES, ...NEW_YEARS])('in %s around %s', (timeZone, sunday) => {
  /** From the Monday before to the Saturday after. */
  const dates = Array.from({ length: 13 }, (_, index) => shiftDateInUtc(sunday, index - 6));
  const range = { start: dates[0], end: dates.at(-1) };

  /** Logs a meal in the first and in the last minutes of each day. */
  async function logEachDay() {
    for (const dateTime of dates.flatMap(date => [`${date}T00:05`, `${date}T23:55`])) {
      context.platform.clock.setNow(dateTime);
      await logMeal(context, [buildItem()], { date: toDateKey(context.platform.clock.getNow()) });
    }
  }

  beforeEach(() => {
    env.TZ = timeZone;
  });

  test('stepping by a day neither skips nor repeats a date', () => {
    expect(dates.slice(0, -1).map(date => shiftDate(date, 1))).toEqual(dates.slice(1));
    expect(dates.slice(1).map(date => shiftDate(date, -1))).toEqual(dates.slice(0, -1));
  });

  test('a range that starts on, ends on or spans the day lists each date once', () => {
    expect(listDates({ ...range, start: sunday })).toEqual(dates.slice(6));
    expect(listDates({ ...range, end: sunday })).toEqual(dates.slice(0, 7));
    expect(listDates(range)).toEqual(dates);
  });

  test.each([
    ['DE', dates.slice(0, 7)],
    ['US', dates.slice(6)],
  ])('the week in region %s has seven days, each with its meals', async (region, weekDates) => {
    await logEachDay();

    const { days } = await getWeek(context, getWeekRange(sunday, region));

    expect(days.map(day => [day.date, day.meals.length])).toEqual(weekDates.map(date => [date, 2]));
  });

  test('the free review covers the whole week', async () => {
    await logEachDay();

    expect(await getFirstEligibleWeek(context, 'DE')).toEqual({ start: dates[0], end: sunday });
  });

  test('a streak continues', async () => {
    await saveGoals(context, buildGoals(20, 10));
    await logEachDay();

    expect(await getStreaks(context, range.end)).toEqual({ current: 13, best: 13 });
  });

  test('a trend has one point for each date', async () => {
    const { trend } = await getInsights(context, { range, regionCode: 'US' });

    expect(trend.points.map(point => point.range.start)).toEqual(dates);
  });

  test('the day is written with its own weekday', () => {
    expect(createTestFormatter().formatDate(sunday, 'weekday')).toBe('Sun');
  });
});

describe.each([BERLIN, SAO_PAULO, AUCKLAND])('a meal of 7 January, 23:30 in Los Angeles', zone => {
  const EXPECTED_DAY = { meals: [{ date: '2027-01-07', minuteOfDay: 23 * 60 + 30 }] };

  beforeEach(async () => {
    env.TZ = LOS_ANGELES;
    context.platform.clock.setNow('2027-01-08T07:30Z');
    await logMeal(context, [buildItem()], { date: toDateKey(context.platform.clock.getNow()) });
  });

  test(`keeps its day and time when read in ${zone}`, async () => {
    env.TZ = zone;

    expect(await getDay(context, '2027-01-07')).toMatchObject(EXPECTED_DAY);
  });

  test(`keeps its day and time when restored in ${zone}`, async () => {
    const text = await exportBackupText(context);
    env.TZ = zone;

    expect(await getDay(await createRestoredContext(text), '2027-01-07')).toMatchObject(
      EXPECTED_DAY,
    );
  });
});

test.each([
  ['20 minutes later, after the clocks went forward', '2027-03-28T00:50Z', '2027-03-28T01:10Z', 1],
  ['70 minutes later, after the clocks went back', '2027-10-31T00:10Z', '2027-10-31T01:20Z', 2],
])('joining a meal goes by elapsed time: %s', async (_description, first, second, mealCount) => {
  env.TZ = BERLIN;
  const date = first.slice(0, 10);

  for (const instant of [first, second]) {
    context.platform.clock.setNow(instant);
    await quickLog(context, { kind: 'food', date, foodAmount: buildItem(), joinsRecentMeal: true });
  }

  expect((await getDay(context, date)).meals).toHaveLength(mealCount);
});

test('goals changed after travelling to an earlier date still apply the next day', async () => {
  env.TZ = AUCKLAND;
  context.platform.clock.setNow('2027-01-08T07:00');
  await saveGoals(context, buildGoals(84, 25));
  env.TZ = LOS_ANGELES;
  context.platform.clock.setNow('2027-01-07T23:00');

  await saveGoals(context, buildGoals(120, 30));

  expect(await getDay(context, '2027-01-08')).toMatchObject({ goals: { protein: 120, fiber: 30 } });
});
