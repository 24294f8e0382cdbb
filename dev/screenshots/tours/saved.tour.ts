import { UNMATCHED_QUERY } from '../tour.data';
import type { TourDriver } from '../tour.driver';

export async function tourSavedMeals(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 1, entitlement: 'lifetime' });
  await tour.openTab('saved');
  await tour.visitCheckpoint('favorites', 'saved.filter.field');
  await tour.fillField('saved.filter.field', UNMATCHED_QUERY);
  await tour.visitCheckpoint('no-match', 'saved.filter.noMatch');
  await tour.pressButton('saved.sections.favorite.create');
  await tour.visitCheckpoint('new-favorite', 'meal.noFoods');
  await tour.pressButton('common.back');

  await tour.selectOption('saved.sections.batch.name');
  await tour.visitCheckpoint('batches', 'saved.log.otherAmount');
  await tour.pressRow('saved.log.otherAmount');
  await tour.visitCheckpoint('batch-amount', 'saved.log.today');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.visitCheckpoint('menu', 'saved.folders.move');
  await tour.closeSheet('common.edit');
  await tour.visitCheckpoint('batch-editor', 'saved.editor.titles.batch');
  await tour.pressButton('common.back');

  await tour.selectOption('saved.sections.label.name');
  await tour.visitCheckpoint('label-foods', 'saved.labelBases.per100g');
  await tour.pressButton('common.optionsFor');
  await tour.visitCheckpoint('label-food-menu', 'common.delete');
}
