import type { TourDriver } from '../tour.driver';

export async function tourToday(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 10, entitlement: 'lifetime' });
  await tour.visitCheckpoint('meals', 'today.logAgain');
  await tour.pressButton('today.chooseDay');
  await tour.visitCheckpoint('calendar', 'common.calendar.nextMonth');
  await tour.closeSheet();

  await tour.pressButton('common.optionsFor');
  await tour.visitCheckpoint('meal-menu', 'meal.logAgainToday');
  await tour.closeSheet('meal.saveAsFavorite');
  await tour.visitCheckpoint('favorite-name', 'common.name');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('common.share');
  await tour.visitCheckpoint('share-meal', 'share.ingredients');
  await tour.pressButton('common.back');
  await tour.pressButton('today.shareDay');
  await tour.visitCheckpoint('share-day', 'share.myDay');
  await tour.pressButton('common.back');

  await tour.pressButton('today.closeGap');
  await tour.visitCheckpoint('close-gap', 'gap.protein.today');
  await tour.pressButton('common.back');
  await tour.pressButton('today.goals');
  await tour.visitCheckpoint('goals', 'goals.introduction');
  await tour.fillField('nutrients.protein.name', '10');
  await tour.pressButton('common.save');
  await tour.pressButton('common.dismiss');
  await tour.pressButton('today.closeGap');
  await tour.selectOption('nutrients.protein.name');
  await tour.visitCheckpoint('close-gap-reached', 'gap.protein.reached');
  await tour.pressButton('common.back');

  await tour.pressButton('today.logAgainChip');
  await tour.visitCheckpoint('undo-toast', 'common.undo');
}
