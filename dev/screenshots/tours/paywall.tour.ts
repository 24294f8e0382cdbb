import type { TourDriver } from '../tour.driver';

export async function tourPaywall(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 2 });
  await tour.openTab('week');
  await tour.pressRow('review.title');
  await tour.visitStop('review-pending', 'review.pending');

  await tour.openApp({ sampleDayCount: 12, purchaseBehavior: 'offline' });
  await tour.openTab('week');
  await tour.pressRow('review.title');
  await tour.visitStop('review-locked', 'review.preview.title');
  await tour.pressRow('review.openFree');
  await tour.visitStop('review-free', 'review.free');
  await tour.pressButton('common.back');
  await tour.selectOption('insights.title');
  await tour.visitStop('insights-locked', 'insights.preview.title');

  await tour.pressButton('week.unlock');
  await tour.visitStop('offline', 'paywall.notices.offline');
  await tour.app.changeSettings({ purchaseBehavior: 'refused' });
  await tour.pressButton('common.retry');
  await tour.visitStop('products', 'paywall.products.annual.buy');
  await tour.pressButton('paywall.products.annual.buy');
  await tour.visitStop('refused', 'paywall.notices.refused');
  await tour.closeSheet();

  await tour.openTab('settings');
  await tour.pressRow('settings.theme');
  await tour.visitStop('themes-locked', 'settings.themeNames.forest');
}
