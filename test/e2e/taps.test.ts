import { expect, test } from './support/app.fixture';
import { getButton, getMealCards, getRing, logFood, saveMeal } from './support/logging.support';

/** Counts the presses that the page receives from now on. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

/** Types into whatever has the focus, and taps + on the first row. */
async function typeAndAdd(page, query) {
  await page.keyboard.type(query);
  const firstResult = page.getByTestId('search-result').first();
  await getButton(firstResult, new RegExp(`^Add .*${query}`, 'i')).click();
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.goOffline();
});

test('one searched food takes 3 taps', async ({ page }) => {
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Add meal').click();
  await typeAndAdd(page, 'lentils');
  await saveMeal(page);

  await expect(getMealCards(page)).toContainText('Lentils');
  expect(await getTapCount()).toBe(3);
});

test('three searched foods take 5 taps', async ({ page }) => {
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Add meal').click();
  await typeAndAdd(page, 'lentils');
  await typeAndAdd(page, 'broccoli');
  await typeAndAdd(page, 'almonds');
  await saveMeal(page);

  await expect(getMealCards(page)).toContainText(/Lentils.*Broccoli.*Almonds/);
  expect(await getTapCount()).toBe(5);
});

test('a recent food takes 1 tap', async ({ page }) => {
  await logFood(page, 'Lentils, cooked');
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Log Lentils, cooked, 1 cup').click();

  await expect(getRing(page, 'protein')).toContainText('35.7');
  expect(await getTapCount()).toBe(1);
});

test('a food logged with 1 tap can be undone', async ({ page }) => {
  await logFood(page, 'Lentils, cooked');
  await getButton(page, 'Log Lentils, cooked, 1 cup').click();
  await expect(getRing(page, 'protein')).toContainText('35.7');

  await getButton(page, 'Undo').click();

  await expect(getRing(page, 'protein')).toContainText('17.9');
});
