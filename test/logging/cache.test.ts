import { createMeal } from '../../src/rules/meal.rule';
import { createAppStore } from '../../src/store/app.store';
import { baseApi } from '../../src/store/base.api';
import {
  addDraftItems,
  openDraft,
  selectIsDraftOpen,
  selectUnsavedDraft,
} from '../../src/store/draft.slice';
import { submitDraft } from '../../src/store/draft.thunk';
import { setPreferences } from '../../src/store/preference.slice';
import { preloadQueries } from '../../src/store/preload.thunk';
import { buildGoals, buildItem, buildLabel, TODAY } from '../support/diary.support';
import { createFaultInjector } from '../support/fault.support';
import { createTestPlatform } from '../support/platform.support';
import { callEndpoint, dispatchAction } from '../support/store.support';

const GAP_REQUEST = { date: TODAY, weightUnit: 'g' };
const WEEK = { start: '2027-01-03', end: '2027-01-09' };

let draft;
let faults;
let store;

function readCache(name, argument) {
  return baseApi.endpoints[name].select(argument)(store.getState()).data;
}

// Once SQLite and the catalog have loaded, no operation waits for real I/O.
beforeAll(() => createTestPlatform().databases.openCatalog());

beforeEach(async () => {
  jest.useFakeTimers();
  const platform = createTestPlatform();
  const meal = createMeal(TODAY, platform.clock.getNow());
  draft = { kind: 'meal', isNew: true, record: { ...meal, items: [buildItem({ protein: 12 })] } };
  faults = createFaultInjector(platform);
  store = await createAppStore(platform);
  await callEndpoint(store, 'saveGoals', buildGoals(30, 10));
  store.dispatch(setPreferences({ entitlement: { plusActive: true, kind: 'lifetime' } }));
});

afterEach(() => jest.useRealTimers());

function abortPreloadDuringFirstRead() {
  const controller = new AbortController();
  const preload = dispatchAction(store, preloadQueries(controller.signal));
  controller.abort();
  return preload;
}

test('an aborted preload starts no further read', async () => {
  await abortPreloadDuringFirstRead();

  expect(readCache('getRecentFoods')).toBeDefined();
  expect(readCache('listLabelFoods')).toBeUndefined();
});

test('a read that failed while preloading is repeated on use', async () => {
  faults.failStatement(0);
  await abortPreloadDuringFirstRead();
  expect(readCache('getRecentFoods')).toBeUndefined();

  expect(await callEndpoint(store, 'getRecentFoods')).toEqual({ foods: [], lastAmounts: {} });
});

test('a failed save leaves the cached day unchanged', async () => {
  await callEndpoint(store, 'getDay', TODAY);

  faults.failStatement(1);
  await dispatchAction(store, submitDraft(draft));

  expect(readCache('getDay', TODAY).meals).toEqual([]);
});

describe('saving the open draft', () => {
  beforeEach(() => dispatchAction(store, openDraft(draft)));

  test('closes it', async () => {
    await dispatchAction(store, submitDraft(draft));

    expect(selectIsDraftOpen(store.getState())).toBe(false);
  });

  test('keeps a food that was added during the write', async () => {
    const commit = dispatchAction(store, submitDraft(draft));
    store.dispatch(addDraftItems({ items: [buildItem({ name: 'Late food' })] }));
    await commit;

    const unsavedDraft = selectUnsavedDraft(store.getState());
    expect(unsavedDraft?.record.items).toHaveLength(2);

    await dispatchAction(store, submitDraft(unsavedDraft));

    const { meals } = await callEndpoint(store, 'getDay', TODAY);
    expect(meals.map(meal => meal.items.length)).toEqual([2]);
  });
});

describe('after a preload', () => {
  beforeEach(() => dispatchAction(store, preloadQueries(new AbortController().signal)));

  test('the gap is cached', () => {
    expect(readCache('getDayGaps', GAP_REQUEST).gaps.protein.remainingGrams).toBe(30);
  });

  test('the gap reflects a saved draft', async () => {
    await dispatchAction(store, submitDraft(draft));

    expect((await callEndpoint(store, 'getDayGaps', GAP_REQUEST)).gaps.protein.remainingGrams).toBe(
      18,
    );
  });

  test('the gap reflects a new goal', async () => {
    await callEndpoint(store, 'saveGoals', buildGoals(40, 10));

    expect((await callEndpoint(store, 'getDayGaps', GAP_REQUEST)).gaps.protein.remainingGrams).toBe(
      40,
    );
  });

  test('the gap reflects a new label', async () => {
    const label = buildLabel({ name: 'Seed bar', basis: 'serving', protein: 30 });
    await callEndpoint(store, 'getDayGaps', GAP_REQUEST);

    await callEndpoint(store, 'restoreLabelFood', label);

    const [firstMatch] = readCache('getDayGaps', GAP_REQUEST).gaps.protein.matches;
    expect(firstMatch.food.ref.id).toBe(label.id);
  });

  test('retrying the gap repeats a failed read of the recents', async () => {
    const refetch = (name, argument) =>
      dispatchAction(store, baseApi.endpoints[name].initiate(argument, { forceRefetch: true }));
    faults.failStatement(0);
    expect((await refetch('getRecentFoods')).isError).toBe(true);

    expect((await refetch('getDayGaps', GAP_REQUEST)).isSuccess).toBe(true);
  });

  test('the week reflects a saved draft', async () => {
    await dispatchAction(store, submitDraft(draft));

    expect((await callEndpoint(store, 'getWeek', WEEK)).summary.loggedDayCount).toBe(1);
  });

  test('the label foods reflect a new label', async () => {
    await callEndpoint(store, 'restoreLabelFood', buildLabel({ name: 'Seed bar' }));

    expect(await callEndpoint(store, 'listLabelFoods')).toMatchObject([{ name: 'Seed bar' }]);
  });
});
