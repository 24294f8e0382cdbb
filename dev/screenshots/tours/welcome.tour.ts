import type { TourDriver } from '../tour.driver';

export async function tourWelcome(tour: TourDriver): Promise<void> {
  await tour.openApp({ hasCompletedWelcome: false, entitlement: 'lifetime' });
  await tour.visitStop('introduction', 'welcome.headline');
  await tour.pressButton('welcome.restore');
  await tour.visitStop('restore', 'welcome.transfer.title');
  await tour.pressButton('common.back');

  await tour.pressButton('welcome.start');
  await tour.visitStop('goals', 'goals.introduction');
  await tour.pressButton('common.save');
  await tour.visitStop('goals-invalid', 'errors.numberRequired');
  await tour.pressButton('goals.suggestFor.protein');
  await tour.fillField('goals.bodyWeight', '70 kg');
  await tour.visitStop('suggest-protein', 'goals.result');
  await tour.pressButton('goals.apply');
  await tour.selectOption('goals.fiberReferences.us.title');
  await tour.selectOption('goals.sexes.female');
  await tour.selectOption('goals.ageBands.upTo50');
  await tour.visitStop('suggest-fiber', 'goals.maternalStages.pregnant');
}
