import { LENTIL_QUERIES, UNMATCHED_QUERY } from '../tour.data';
import type { TourDriver } from '../tour.driver';

export async function tourLogging(tour: TourDriver): Promise<void> {
  const { page, options } = tour;
  await tour.openApp({ entitlement: 'lifetime' });
  await tour.pressButton('meal.add');
  await tour.fillField('search.field', LENTIL_QUERIES[options.language]);
  await tour.pressControl(page.getByTestId('search-result').getByRole('button').first());
  await tour.visitStop('amount-picker', 'amount.unit');
  await tour.closeSheet('amount.add');
  await tour.visitStop('search', 'common.save');

  await tour.fillField('search.field', UNMATCHED_QUERY);
  await tour.visitStop('search-no-match', 'search.noMatch');
  await tour.pressButton('search.enterLabel');
  await tour.fillField('common.name', 'Skyr');
  await tour.visitStop('label-food', 'labelFood.basis');
  await tour.selectOption('labelFood.bases.serving');
  await tour.fillField('nutrients.protein.name', 'x');
  await tour.pressButton('labelFood.save');
  await tour.visitStop('label-food-invalid', 'errors.notANumber');
  await tour.fillField('nutrients.protein.name', '16');
  await tour.pressButton('labelFood.save');
  await tour.closeSheet('amount.add');
  await page.getByTestId('label-food-screen').waitFor({ state: 'detached' });

  await tour.pressControl(page.getByTestId('draft-totals'));
  await tour.visitStop('meal-builder', 'meal.total');
  await tour.pressControl(page.getByTestId('draft-item').first());
  await tour.fillField('amount.quantity', '0');
  await tour.visitStop('amount-invalid', 'errors.amountNotPositive');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('common.rename');
  await tour.visitStop('meal-name', 'meal.usualNames');
  await tour.closeSheet();

  await tour.app.changeSettings({ isDiskFull: true });
  await tour.pressButton('common.save');
  await tour.visitStop('save-failed', 'errors.writeFailed');
  await tour.pressButton('common.back');
  await tour.pressButton('common.back');
  await tour.visitStop('discard-dialog', 'common.discard.title');
}
