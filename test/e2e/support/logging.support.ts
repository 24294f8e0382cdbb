/** A string must be the button's whole name. `scope` is a page or a locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getRing(page, nutrient) {
  return page.getByTestId(`${nutrient}-ring`).filter({ visible: true });
}

export function getMealCards(page) {
  return page.getByTestId('meal-card').filter({ visible: true });
}

export function getSearchResult(page, foodName) {
  return page
    .getByTestId('search-result')
    .filter({ has: page.getByText(foodName, { exact: true }) });
}

/** On Food Search: opens the Amount Picker of the food named `foodName`. */
export async function openSearchResult(page, foodName, query = foodName) {
  await getField(page, 'Search foods').fill(query);
  await getSearchResult(page, foodName).getByText(foodName, { exact: true }).click();
}

/** On Food Search: adds the amount that the row of `foodName` shows. */
export async function addSearchResult(page, foodName, query = foodName) {
  await getField(page, 'Search foods').fill(query);
  await getButton(getSearchResult(page, foodName), /^Add /).click();
}

/** On Food Search: creates a label food with values per 100 g, and adds `grams` of it. */
export async function addLabelFood(
  page,
  { name, protein = '', fiber = '', kcal = '', grams = 100 },
) {
  await getButton(page, 'Add a label food').click();
  await getField(page, 'Name').fill(name);
  await getOption(page, '100 g').click();
  await getField(page, 'Protein').fill(String(protein));
  await getField(page, 'Fiber').fill(String(fiber));
  await getField(page, 'Calories').fill(String(kcal));
  await getButton(page, 'Save to My foods').click();
  await getField(page, 'Amount').fill(String(grams));
  await getButton(page, 'Add').click();
}

export async function saveMeal(page) {
  await getButton(page, 'Save').click();
  await page.getByTestId('day-summary').filter({ visible: true }).waitFor();
}

/** From a day: logs a meal of one catalog food. */
export async function logFood(page, foodName, query = foodName) {
  await getButton(page, 'Add meal').click();
  await addSearchResult(page, foodName, query);
  await saveMeal(page);
}

/** From a day: logs a meal of one new label food. */
export async function logLabelFood(page, label) {
  await getButton(page, 'Add meal').click();
  await addLabelFood(page, label);
  await saveMeal(page);
}

export async function runMenuAction(page, recordName, actionName) {
  await getButton(page, `Options for ${recordName}`).click();
  await getButton(page.getByRole('dialog'), actionName).click();
}
