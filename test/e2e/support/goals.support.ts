import { getButton, getField, getOption } from './logging.support';

/** On Goals: opens the Suggest sheet and fills in its protein fields. */
export async function enterProteinSuggestion(page, weightKg, gramsPerKg) {
  await getButton(page, 'Suggest a protein goal').click();
  await getOption(page, 'kg').click();
  await getField(page, 'Body weight').fill(String(weightKg));
  await page.getByRole('radio', { name: `${gramsPerKg} g per kg` }).click();
}

/** On Goals, with both goals blank: saves protein at 1.2 g per kg and the US figure of 21 g fiber. */
export async function applySuggestedGoals(page, weightKg) {
  await enterProteinSuggestion(page, weightKg, 1.2);
  await getButton(page, 'Apply').click();
  await getOption(page, /^US/).click();
  await getOption(page, 'Woman').click();
  await getOption(page, '51 or older').click();
  await getButton(page, 'Apply').click();
  await page.getByText('Goals saved').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** On Goals: types both goals and presses Save. */
export async function submitGoals(page, protein, fiber) {
  await getField(page, 'Protein').fill(String(protein));
  await getField(page, 'Fiber').fill(String(fiber));
  await getButton(page, 'Save').click();
}
