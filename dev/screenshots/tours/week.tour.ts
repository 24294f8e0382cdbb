import type { TourDriver } from '../tour.driver';

export async function tourWeek(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 30, entitlement: 'lifetime' });
  await tour.openTab('week');
  await tour.pressButton('week.previous.week');
  await tour.visitCheckpoint('charts', 'week.card.title');
  await tour.pressControl(tour.page.getByTestId('week-day').first());
  await tour.visitCheckpoint('day', 'common.back');
  await tour.pressButton('common.back');
  await tour.pressRow('review.title');
  await tour.visitCheckpoint('review', 'review.bestFoods.fiber');
  await tour.pressButton('common.back');
  await tour.pressRow('week.card.title');
  await tour.visitCheckpoint('share-week', 'share.myWeek');
  await tour.pressButton('common.back');
  await tour.pressRow('week.report.title');
  await tour.visitCheckpoint('report', 'report.contentsTitle');

  await selectEarlierYear(tour, 'start');
  await tour.visitCheckpoint('report-too-long', 'report.tooLong');
  await selectEarlierYear(tour, 'end');
  await tour.visitCheckpoint('report-empty', 'report.empty.title');
  await tour.pressButton('common.back');

  await tour.selectOption('insights.title');
  await tour.visitCheckpoint('insights', 'insights.ranking.meals');
  await tour.pressControl(tour.page.getByRole('radio', { name: '365' }));
  await tour.visitCheckpoint('insights-year', 'week.previous.week');
}

async function selectEarlierYear(tour: TourDriver, bound: 'start' | 'end'): Promise<void> {
  const calendar = tour.page.getByRole('dialog');
  await tour.pressRow(`report.bounds.${bound}`);
  await tour.pressButton('common.calendar.previousYear');
  await tour.pressControl(calendar.getByRole('radio').first());
  await calendar.waitFor({ state: 'detached' });
}
