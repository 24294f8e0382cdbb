import { expect, test } from './support/app.fixture';
import { applySuggestedGoals } from './support/goals.support';
import { getButton, openTab } from './support/logging.support';

/** No timestamp or id can contain these digits with their decimal point. */
const WEIGHT_KG = 73.45;

/** SQLite stores a REAL as eight big-endian bytes. */
function encodeSqliteReal(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

/** Runs in the page. Redux Toolkit passes its enhancers to this Redux DevTools hook. */
function recordReduxHistory() {
  window.reduxHistory = [];
  const recordReducer = reducer => (state, action) => {
    const nextState = reducer(state, action);
    window.reduxHistory.push({ action, nextState });
    return nextState;
  };
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    (...enhancers) =>
    createStore =>
      enhancers.reduceRight(
        (storeCreator, enhancer) => enhancer(storeCreator),
        (reducer, state) => createStore(recordReducer(reducer), state),
      );
}

/** Runs in the page. Returns every file of the app, such as the database and its log, in Base64. */
async function readAppFiles() {
  const encodedFiles = [];
  const handles = [await navigator.storage.getDirectory()];
  for (const handle of handles) {
    if (handle.kind === 'directory') {
      handles.push(...(await Array.fromAsync(handle.values())));
    } else {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      encodedFiles.push(btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join('')));
    }
  }
  return encodedFiles;
}

test('weight, sex and age reach no stored data, Redux state, log or export', async ({
  app,
  page,
}) => {
  const logMessages = [];
  page.on('console', message => logMessages.push(message.text()));
  await page.addInitScript(recordReduxHistory);
  await app.open();
  await getButton(page, 'Set goals').click();
  await applySuggestedGoals(page, WEIGHT_KG);
  await getButton(page, 'Done').click();
  await openTab(page, 'Settings');
  const backup = await app.captureSharedFile(() => getButton(page, /^Export backup/).click());

  const encodedFiles = await page.evaluate(readAppFiles);
  const contents = {
    database: Buffer.concat(encodedFiles.map(file => Buffer.from(file, 'base64'))),
    keyValueStore: await page.evaluate(() => JSON.stringify(localStorage)),
    redux: await page.evaluate(() => JSON.stringify(window.reduxHistory)),
    widget: JSON.stringify(await app.readWidgetSnapshot()),
    log: logMessages.join('\n'),
    backup: backup.buffer,
  };
  const findLocations = value =>
    Object.keys(contents).filter(name => Buffer.from(contents[name]).includes(value));

  // The search must find what is meant to be stored: the citation's id, and the goal of 88 g.
  expect(findLocations('protAge2013')).toEqual(['database', 'redux', 'backup']);
  expect(findLocations('88')).toEqual(expect.arrayContaining(['keyValueStore', 'widget']));
  for (const value of [String(WEIGHT_KG), encodeSqliteReal(WEIGHT_KG), 'female', 'over50']) {
    expect(findLocations(value), `locations of ${value}`).toEqual([]);
  }
});
