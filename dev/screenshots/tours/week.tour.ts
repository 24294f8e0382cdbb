import type { TourDriver } from '../tour.driver';

export async function tourWeek(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 30, entitlement: 'lifetime' });
  await tour.openTab('week');
  await tour.pressButton('week.previous.week');
  await tour.visitStop('charts', 'week.card.title');
  await tour.pressControl(tour.page.getByTestId('week-day').first());
  await tour.visitStop('day', 'common.back');
  await tour.pressButton('common.back');
  await tour.pressRow('review.title');
  await tour.visitStop('review', 'review.bestFoods.fiber');
  await tour.pressButton('common.back');
  await tour.pressRow('week.card.title');
  await tour.visitStop('share-week', 'share.myWeek');
  await tour.pressButton('common.back');
  await tour.pressRow('week.report.title');
  await tour.visitStop('report', 'report.contentsTitle');

  await selectEarlierYear(tour, 'start');
  await tour.visitStop('report-too-long', 'report.tooLong');
  await selectEarlierYear(tour, 'end');
  await tour.visitStop('report-empty', 'report.empty.title');
  await tour.pressButton('common.back');

  await tour.selectOption('insights.title');
  await tour.visitStop('insights', 'insights.ranking.meals');
  await tour.pressControl(tour.page.getByRole('radio', { name: '365' }));
  await tour.visitStop('insights-year', 'week.previous.week');
}

async function selectEarlierYear(tour: TourDriver, bound: 'start' | 'end'): Promise<void> {
  const calendar = tour.page.getByRole('dialog');
  await tour.pressRow(`report.bounds.${bound}`);
  await tour.pressButton('common.calendar.previousYear');
  await tour.pressControl(calendar.getByRole('radio').first());
  await calendar.waitFor({ state: 'detached' });
}
