import type { TourDriver } from '../tour.driver';

export async function tourEmptyDiary(tour: TourDriver): Promise<void> {
  await tour.openApp({ entitlement: 'lifetime' });
  await tour.visitCheckpoint('today', 'today.noMealsToday');
  await tour.pressButton('today.closeGap');
  await tour.visitCheckpoint('close-gap', 'gap.noGoals.title');
  await tour.pressButton('common.back');

  await tour.pressButton('meal.add');
  for (const scope of ['all', 'recent', 'saved', 'label'] as const) {
    await tour.selectOption(`search.scopes.${scope}`);
    await tour.visitCheckpoint(`search-${scope}`, `search.empty.${scope}.title`);
  }
  await tour.pressButton('common.back');

  await tour.openTab('saved');
  for (const section of ['favorite', 'batch', 'label'] as const) {
    await tour.selectOption(`saved.sections.${section}.name`);
    await tour.visitCheckpoint(`saved-${section}`, `saved.sections.${section}.emptyTitle`);
  }

  await tour.openTab('week');
  await tour.visitCheckpoint('week', 'week.empty');
  await tour.pressRow('review.title');
  await tour.visitCheckpoint('review', 'review.empty');
  await tour.pressButton('common.back');
  await tour.selectOption('insights.title');
  await tour.visitCheckpoint('insights', 'insights.empty.title');
}
