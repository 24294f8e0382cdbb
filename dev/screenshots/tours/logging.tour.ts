import { LENTIL_QUERIES, UNMATCHED_QUERY } from '../tour.data';
import type { TourDriver } from '../tour.driver';

export async function tourLogging(tour: TourDriver): Promise<void> {
  const { page, options } = tour;
  await tour.openApp({ entitlement: 'lifetime' });
  await tour.pressButton('meal.add');
  await tour.fillField('search.field', LENTIL_QUERIES[options.language]);
  await tour.pressControl(page.getByTestId('search-result').getByRole('button').first());
  await tour.visitCheckpoint('amount-picker', 'amount.unit');
  await tour.closeSheet('amount.add');
  await tour.visitCheckpoint('search', 'common.save');

  await tour.fillField('search.field', UNMATCHED_QUERY);
  await tour.visitCheckpoint('search-no-match', 'search.noMatch');
  await tour.pressButton('search.enterLabel');
  await tour.fillField('common.name', 'Skyr');
  await tour.visitCheckpoint('label-food', 'labelFood.basis');
  await tour.selectOption('labelFood.bases.serving');
  await tour.fillField('nutrients.protein.name', 'x');
  await tour.pressButton('labelFood.save');
  await tour.visitCheckpoint('label-food-invalid', 'errors.notANumber');
  await tour.fillField('nutrients.protein.name', '16');
  await tour.pressButton('labelFood.save');
  await tour.closeSheet('amount.add');
  await page.getByTestId('label-food-screen').waitFor({ state: 'detached' });

  await tour.pressControl(page.getByTestId('draft-totals'));
  await tour.visitCheckpoint('meal-builder', 'meal.total');
  await tour.pressControl(page.getByTestId('draft-item').first());
  await tour.fillField('amount.quantity', '0');
  await tour.visitCheckpoint('amount-invalid', 'errors.amountNotPositive');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('common.rename');
  await tour.visitCheckpoint('meal-name', 'meal.usualNames');
  await tour.closeSheet();

  await tour.app.changeSettings({ isDiskFull: true });
  await tour.pressButton('common.save');
  await tour.visitCheckpoint('save-failed', 'errors.writeFailed');
  await tour.pressButton('common.back');
  await tour.pressButton('common.back');
  await tour.visitCheckpoint('discard-dialog', 'common.discard.title');
}
