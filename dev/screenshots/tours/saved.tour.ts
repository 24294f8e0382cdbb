import { UNMATCHED_QUERY } from '../tour.data';
import type { TourDriver } from '../tour.driver';

export async function tourSavedMeals(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 1, entitlement: 'lifetime' });
  await tour.openTab('saved');
  await tour.visitStop('favorites', 'saved.filter.field');
  await tour.fillField('saved.filter.field', UNMATCHED_QUERY);
  await tour.visitStop('no-match', 'saved.filter.noMatch');
  await tour.pressButton('saved.sections.favorite.create');
  await tour.visitStop('new-favorite', 'meal.noFoods');
  await tour.pressButton('common.back');

  await tour.selectOption('saved.sections.batch.name');
  await tour.visitStop('batches', 'saved.log.otherAmount');
  await tour.pressRow('saved.log.otherAmount');
  await tour.visitStop('batch-amount', 'saved.log.today');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.visitStop('menu', 'saved.folders.move');
  await tour.closeSheet('common.edit');
  await tour.visitStop('batch-editor', 'saved.editor.titles.batch');
  await tour.pressButton('common.back');

  await tour.selectOption('saved.sections.label.name');
  await tour.visitStop('label-foods', 'saved.labelBases.per100g');
  await tour.pressButton('common.optionsFor');
  await tour.visitStop('label-food-menu', 'common.delete');
}
