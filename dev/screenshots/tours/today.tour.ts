import type { TourDriver } from '../tour.driver';

export async function tourToday(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 10, entitlement: 'lifetime' });
  await tour.visitStop('meals', 'today.logAgain');
  await tour.pressButton('today.chooseDay');
  await tour.visitStop('calendar', 'common.calendar.nextMonth');
  await tour.closeSheet();

  await tour.pressButton('common.optionsFor');
  await tour.visitStop('meal-menu', 'meal.logAgainToday');
  await tour.closeSheet('meal.saveAsFavorite');
  await tour.visitStop('favorite-name', 'common.name');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('common.share');
  await tour.visitStop('share-meal', 'share.ingredients');
  await tour.pressButton('common.back');
  await tour.pressButton('today.shareDay');
  await tour.visitStop('share-day', 'share.myDay');
  await tour.pressButton('common.back');

  await tour.pressButton('today.closeGap');
  await tour.visitStop('close-gap', 'gap.protein.today');
  await tour.pressButton('common.back');
  await tour.pressButton('today.goals');
  await tour.visitStop('goals', 'goals.introduction');
  await tour.fillField('nutrients.protein.name', '10');
  await tour.pressButton('common.save');
  await tour.pressButton('common.dismiss');
  await tour.pressButton('today.closeGap');
  await tour.selectOption('nutrients.protein.name');
  await tour.visitStop('close-gap-reached', 'gap.protein.reached');
  await tour.pressButton('common.back');

  await tour.pressButton('today.logAgainChip');
  await tour.visitStop('undo-toast', 'common.undo');
}
