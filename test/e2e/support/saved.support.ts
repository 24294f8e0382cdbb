import { addLabelFood, getButton, getField, getOption, openTab } from './logging.support';

export function getSavedCards(page) {
  return page.getByTestId('saved-card');
}

export async function openSavedSection(page, sectionName) {
  await openTab(page, 'Saved');
  await getOption(page, sectionName).click();
}

/** Fills a field of the open sheet, saves, and waits until that sheet has hidden. */
export async function submitSheet(page, fieldName, text) {
  const field = getField(page.getByRole('dialog'), fieldName);
  await field.fill(text);
  await getButton(page.getByRole('dialog'), 'Save').click();
  await field.waitFor({ state: 'detached' });
}

/** Creates a favorite of one label food, or a batch if `portions` is given. Ends on its list. */
export async function createSavedMeal(page, { name, portions = null, ...nutrients }) {
  await openSavedSection(page, portions ? 'Batches' : 'Favorites');
  await getButton(page, portions ? 'New batch recipe' : 'New favorite').click();
  await getField(page, 'Name').fill(name);
  if (portions) {
    await getField(page, 'Portions').fill(String(portions));
  }
  await getButton(page, 'Add food').click();
  await addLabelFood(page, { name: 'Ingredient', ...nutrients });
  await getButton(page, 'Save').click();
  await getButton(page, `Options for ${name}`).waitFor();
}
