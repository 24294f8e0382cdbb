import { createSavedMeal } from '../../src/rules/savedMeal.rule';
import { commitDraft } from '../../src/services/draft.service';
import { listSavedMeals } from '../../src/services/savedMeal.service';
import { buildItem } from '../support/diary.support';

export function buildSavedMeal({ kind = 'favorite', ...fields } = {}) {
  return { ...createSavedMeal(kind, new Date(0)), name: 'Oats', items: [buildItem()], ...fields };
}

export async function readSavedMeal(context, { id }) {
  const savedMeals = await listSavedMeals(context);
  return savedMeals.find(savedMeal => savedMeal.id === id);
}

/** Saves as the editor does, and returns the stored record. */
export async function commitSavedMeal(context, fields = {}) {
  const record = buildSavedMeal(fields);
  await commitDraft(context, { kind: 'savedMeal', record, isNew: true });
  return readSavedMeal(context, record);
}
