import type { TourDriver } from '../tour.driver';

export async function tourWelcome(tour: TourDriver): Promise<void> {
  await tour.openApp({ hasCompletedWelcome: false, entitlement: 'lifetime' });
  await tour.visitCheckpoint('introduction', 'welcome.headline');
  await tour.pressButton('welcome.restore');
  await tour.visitCheckpoint('restore', 'welcome.transfer.title');
  await tour.pressButton('common.back');

  await tour.pressButton('welcome.start');
  await tour.visitCheckpoint('goals', 'goals.introduction');
  await tour.pressButton('common.save');
  await tour.visitCheckpoint('goals-invalid', 'errors.numberRequired');
  await tour.pressButton('goals.suggestFor.protein');
  await tour.fillField('goals.bodyWeight', '70 kg');
  await tour.visitCheckpoint('suggest-protein', 'goals.result');
  await tour.pressControl(tour.page.getByTestId('apply-suggestion'));
  await tour.selectOption('goals.fiberReferences.us.title');
  await tour.selectOption('goals.sexes.female');
  await tour.selectOption('goals.ageBands.upTo50');
  await tour.visitCheckpoint('suggest-fiber', 'goals.maternalStages.pregnant');
}
