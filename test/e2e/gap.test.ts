import { expect, test } from './support/app.fixture';
import {
  getButton,
  getField,
  getMealCards,
  getOption,
  logLabelFood,
} from './support/logging.support';

function getSuggestions(page) {
  return page.getByTestId('gap-suggestion');
}

function getLogButton(suggestions) {
  return getButton(suggestions.first(), /^Log /);
}

/** From Close the Gap in a diary without goals. */
async function setGoals(page, protein, fiber) {
  await getButton(page.getByTestId('close-gap-screen'), 'Set goals').click();
  await getField(page, /^Protein/).fill(String(protein));
  await getField(page, /^Fiber/).fill(String(fiber));
  await getButton(page, 'Save').click();
  await page.getByTestId('gap-summary').waitFor();
}

async function openCloseGap(app, page, { goals, loggedLabel }) {
  await app.open({ entitlement: 'lifetime' });
  if (loggedLabel) {
    await logLabelFood(page, { name: 'Lunch box', ...loggedLabel });
  }
  await getButton(page, 'Close the gap').click();
  await setGoals(page, goals.protein, goals.fiber);
  return page.getByTestId('close-gap-screen');
}

test('acceptance 8: after a purchase, one tap on a portion creates a meal', async ({
  app,
  page,
}) => {
  await app.open({ sampleDayCount: 3 });
  await getMealCards(page).first().waitFor();
  const mealCount = await getMealCards(page).count();

  await getButton(page, 'Close the gap').click();
  await expect(page.getByRole('heading', { name: 'Lupini Plus' })).toBeVisible();
  await getButton(page, /^Subscribe/).click();
  await getLogButton(getSuggestions(page)).click();
  await getButton(page, 'Back').click();

  await expect(getMealCards(page)).toHaveCount(mealCount + 1);
});

test('Undo reopens a gap that a portion has closed', async ({ app, page }) => {
  const screen = await openCloseGap(app, page, { goals: { protein: 25, fiber: 25 } });
  await getLogButton(getSuggestions(page).filter({ hasText: 'Reaches your goal' })).click();
  await expect(screen).toContainText('Goal reached');

  await getButton(page, 'Undo').click();

  await expect(screen).toContainText('25 g to go');
  await expect(getSuggestions(page)).toHaveCount(8);
});

test('a double tap logs one meal', async ({ app, page }) => {
  await openCloseGap(app, page, { goals: { protein: 200, fiber: 25 } });

  await getLogButton(getSuggestions(page)).dblclick();
  await getButton(page, 'Undo').waitFor();
  await getButton(page, 'Back').click();

  await expect(getMealCards(page)).toHaveCount(1);
});

test('a gap that no portion fits lists the share that each one adds', async ({ app, page }) => {
  const screen = await openCloseGap(app, page, { goals: { protein: 120, fiber: 25 } });

  await expect(screen).toContainText('No single portion fits what is left.');
  await expect(screen.getByRole('heading', { name: 'Portions that get you closer' })).toBeVisible();
  await expect(getSuggestions(page).first()).toContainText(/kcal[\d.]+ of 120\sg/);
});

test('a gap of 0.3 g reads "Almost there"', async ({ app, page }) => {
  const screen = await openCloseGap(app, page, {
    goals: { protein: 20, fiber: 25 },
    loggedLabel: { protein: 19.7, fiber: 1 },
  });

  await getOption(screen, 'Protein').click();

  await expect(screen).toContainText('Almost there');
});

test('an unknown total makes the gap an upper bound', async ({ app, page }) => {
  const screen = await openCloseGap(app, page, {
    goals: { protein: 20, fiber: 8 },
    loggedLabel: { protein: 20 },
  });

  await expect(screen).toContainText('at most 8 g to go');
});
