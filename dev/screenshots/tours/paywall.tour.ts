import type { TourDriver } from '../tour.driver';

export async function tourPaywall(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 2 });
  await tour.openTab('week');
  await tour.pressRow('review.title');
  await tour.visitCheckpoint('review-pending', 'review.pending');

  await tour.openApp({ sampleDayCount: 12, purchaseBehavior: 'offline' });
  await tour.openTab('week');
  await tour.pressRow('review.title');
  await tour.visitCheckpoint('review-locked', 'review.preview.title');
  await tour.pressRow('review.openFree');
  await tour.visitCheckpoint('review-free', 'review.free');
  await tour.pressButton('common.back');
  await tour.selectOption('insights.title');
  await tour.visitCheckpoint('insights-locked', 'insights.preview.title');

  await tour.pressButton('week.unlock');
  await tour.visitCheckpoint('offline', 'paywall.notices.offline');
  await tour.app.changeSettings({ purchaseBehavior: 'refused' });
  await tour.pressButton('common.retry');
  await tour.visitCheckpoint('products', 'paywall.products.annual.buy');
  await tour.pressButton('paywall.products.annual.buy');
  await tour.visitCheckpoint('refused', 'paywall.notices.refused');
  await tour.closeSheet();

  await tour.openTab('settings');
  await tour.pressRow('settings.theme');
  await tour.visitCheckpoint('themes-locked', 'settings.themeNames.forest');
}
