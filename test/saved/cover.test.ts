import { setImmediate as flushPromises } from 'node:timers/promises';
import { removeUnusedCovers, saveCover } from '../../src/services/cover.service';
import { persistDraft } from '../../src/services/draft.service';
import { removeSavedMeal, restoreSavedMeal } from '../../src/services/savedMeal.service';
import { createAppStore } from '../../src/store/app.store';
import { draftApi } from '../../src/store/draft.api';
import { createTestContext } from '../support/diary.support';
import { createFaultInjector, DISK_FULL_MESSAGE } from '../support/fault.support';
import { commitSavedMeal, readSavedMeal } from './savedMeal.support';

const FIRST_PHOTO = btoa('first photo');
const SECOND_PHOTO = btoa('second photo');

let context;
let covers;
let faultInjector;
let savedMeal;

beforeEach(async () => {
  context = createTestContext();
  covers = context.platform.covers;
  faultInjector = createFaultInjector(context.platform);
  savedMeal = await commitSavedMeal(context);
});

const readCoverFileName = async () => (await readSavedMeal(context, savedMeal)).coverFileName;

async function setCover(base64) {
  await saveCover(context, { savedMealId: savedMeal.id, base64 });
  return readCoverFileName();
}

test('a cover is stored under a UUID file name', async () => {
  const fileName = await setCover(FIRST_PHOTO);

  expect(fileName).toMatch(/^[\da-f-]{36}\.jpg$/);
  expect(await covers.readCover(fileName)).toBe(FIRST_PHOTO);
});

test('replacing a cover keeps the previous file', async () => {
  const firstFileName = await setCover(FIRST_PHOTO);
  const secondFileName = await setCover(SECOND_PHOTO);

  expect(await covers.readCover(firstFileName)).toBe(FIRST_PHOTO);
  expect(await covers.readCover(secondFileName)).toBe(SECOND_PHOTO);
});

test('undoing the delete of a saved meal restores its cover', async () => {
  await setCover(FIRST_PHOTO);

  await restoreSavedMeal(context, await removeSavedMeal(context, savedMeal.id));

  expect(await covers.readCover(await readCoverFileName())).toBe(FIRST_PHOTO);
});

test('a failed database write removes the new file and keeps the previous cover', async () => {
  const fileName = await setCover(FIRST_PHOTO);

  const failedStatements = await faultInjector.failEachStatement(
    () => saveCover(context, { savedMealId: savedMeal.id, base64: SECOND_PHOTO }),
    async () => {
      expect(await covers.listCovers()).toEqual([fileName]);
      expect(await readCoverFileName()).toBe(fileName);
    },
  );

  expect(failedStatements).toContain('COMMIT');
});

test('a failed file write leaves the cover empty', async () => {
  covers.writeCover = () => Promise.reject(new Error(DISK_FULL_MESSAGE));

  await expect(setCover(FIRST_PHOTO)).rejects.toThrow(DISK_FULL_MESSAGE);

  expect(await readCoverFileName()).toBeNull();
});

describe('removing unused covers', () => {
  test('keeps only the current cover of a saved meal', async () => {
    await setCover(FIRST_PHOTO);
    const currentFileName = await setCover(SECOND_PHOTO);

    await removeUnusedCovers(context);

    expect(await covers.listCovers()).toEqual([currentFileName]);
  });

  test('keeps a file that only the draft refers to', async () => {
    await covers.writeCover('draft.jpg', FIRST_PHOTO);
    const record = { ...savedMeal, coverFileName: 'draft.jpg' };
    await persistDraft(context, { kind: 'savedMeal', record, isNew: false });

    await removeUnusedCovers(context);

    expect(await covers.listCovers()).toEqual(['draft.jpg']);
  });
});

describe('at app start', () => {
  let store;

  beforeEach(async () => {
    await covers.writeCover('unused.jpg', FIRST_PHOTO);
  });

  async function loadDraft() {
    const options = { forceRefetch: true };
    await store.dispatch(draftApi.endpoints.loadDraft.initiate(undefined, options));
    await flushPromises();
  }

  async function startApp() {
    store = await createAppStore(context.platform);
    await loadDraft();
  }

  afterEach(() => {
    store.dispatch(draftApi.util.resetApiState());
  });

  test('unused covers are removed', async () => {
    await startApp();

    expect(await covers.listCovers()).toEqual([]);
  });

  test('the removal runs once, and not on a later load', async () => {
    await startApp();
    await covers.writeCover('undoable.jpg', FIRST_PHOTO);

    await loadDraft();

    expect(await covers.listCovers()).toEqual(['undoable.jpg']);
  });

  test('no cover is removed if the diary does not open', async () => {
    context.platform.databases.openDiary = () => Promise.reject(new Error('SQLITE_CORRUPT'));

    await startApp();

    expect(await covers.listCovers()).toEqual(['unused.jpg']);
  });
});
