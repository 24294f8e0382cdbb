import { getWeekRange } from '../../src/helpers/date.helper';
import { getReviewAccess } from '../../src/rules/review.rule';
import { removeMeal } from '../../src/services/meal.service';
import { readPreferences } from '../../src/storage/preference.storage';
import { createAppStore } from '../../src/store/app.store';
import { baseApi } from '../../src/store/base.api';
import { setEnvironment } from '../../src/store/environment.slice';
import { createTestContext } from '../support/diary.support';
import { logDays } from './week.support';

describe('recording the free review, with weeks that start on Sunday', () => {
  let context;
  let store;

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    context = createTestContext();
  });

  afterEach(() => jest.useRealTimers());

  async function waitForQueries() {
    await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
  }

  async function startStore() {
    store = await createAppStore(context.platform);
    // The store opens its own connection, which closes the earlier one.
    context = store.dispatch((_dispatch, _getState, storeContext) => storeContext);
    await waitForQueries();
  }

  /** Does what every mutation that writes meals does, a restore included. */
  async function invalidateMeals() {
    store.dispatch(baseApi.util.invalidateTags(['Meals']));
    await waitForQueries();
  }

  async function readFreeWeekStart() {
    return (await readPreferences(context.platform.keyValueStore)).reviewUnlock?.weekStart;
  }

  test('the fourth logged day of a week records that week', async () => {
    await logDays(context, '2027-01-04', '2027-01-06');
    await startStore();
    await logDays(context, '2027-01-09', '2027-01-09');
    await invalidateMeals();

    expect(await readFreeWeekStart()).toBe('2027-01-03');
  });

  test('six meals on three days record nothing', async () => {
    await logDays(context, '2027-01-04', '2027-01-06');
    await logDays(context, '2027-01-04', '2027-01-06');
    await startStore();

    expect(await readFreeWeekStart()).toBeUndefined();
  });

  test('three days in each of two weeks record nothing', async () => {
    await logDays(context, '2026-12-31', '2027-01-05');
    await startStore();

    expect(await readFreeWeekStart()).toBeUndefined();
  });

  test('a diary that already has eligible weeks records the earliest at start', async () => {
    await logDays(context, '2026-12-18', '2027-01-07');
    await startStore();

    expect(await readFreeWeekStart()).toBe('2026-12-20');
  });

  test('back-filling an earlier week does not move it, even after a restart', async () => {
    await logDays(context, '2027-01-04', '2027-01-07');
    await startStore();
    await logDays(context, '2026-12-20', '2026-12-26');
    await invalidateMeals();
    await startStore();

    expect(await readFreeWeekStart()).toBe('2027-01-03');
  });

  test('deleting its meals does not move it to a later week', async () => {
    const [meal] = await logDays(context, '2027-01-06', '2027-01-16');
    await startStore();
    await removeMeal(context, meal.id);
    await invalidateMeals();

    expect(await readFreeWeekStart()).toBe('2027-01-03');
  });

  test('changing to weeks that start on Monday does not move it', async () => {
    await logDays(context, '2027-01-04', '2027-01-07');
    await startStore();
    const { environment } = store.getState();
    const deviceLocale = { ...environment.deviceLocale, regionCode: 'DE' };
    store.dispatch(setEnvironment({ ...environment, deviceLocale }));
    await invalidateMeals();

    expect(await readFreeWeekStart()).toBe('2027-01-03');
  });
});

describe('access to a review', () => {
  const unlock = { weekStart: '2027-01-04', unlockedFree: true };
  const freeWeek = getWeekRange('2027-01-04', 'DE');
  const laterWeek = getWeekRange('2027-01-11', 'DE');

  test('every week is pending until the free review is recorded', () => {
    expect(getReviewAccess(freeWeek, null, false).status).toBe('pending');
  });

  test('the recorded week is free', () => {
    expect(getReviewAccess(freeWeek, unlock, false).status).toBe('free');
  });

  test('another week is locked', () => {
    expect(getReviewAccess(laterWeek, unlock, false).status).toBe('locked');
  });

  test('Plus opens any week', () => {
    expect(getReviewAccess(laterWeek, unlock, true)).toEqual({ status: 'plus', range: laterWeek });
  });

  test.each(['US', 'EG', 'MV'])(
    'in region %s, one week opens the recorded seven days',
    regionCode => {
      const accesses = ['2026-12-31', '2027-01-07', '2027-01-14'].map(date =>
        getReviewAccess(getWeekRange(date, regionCode), unlock, false),
      );

      expect(accesses.filter(({ status }) => status !== 'locked')).toEqual([
        { status: 'free', range: freeWeek },
      ]);
    },
  );
});
