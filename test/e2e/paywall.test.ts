import { SLOW_RESPONSE_MS } from '../../dev/purchases/purchase.fake';
import { expect, test } from './support/app.fixture';
import { getButton, getOption, openTab } from './support/logging.support';

const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a year';
const SLOW_RESPONSE_OPTIONS = { timeout: 4 * SLOW_RESPONSE_MS };

async function openPaywall(page) {
  await getButton(page, 'Close the gap').click();
  await getButton(page, SUBSCRIBE_LABEL).waitFor();
  return page.getByRole('dialog');
}

async function startSlowPurchase(app, page) {
  await app.open();
  const paywall = await openPaywall(page);
  await app.changeSettings({ purchaseBehavior: 'slow' });
  await getButton(paywall, SUBSCRIBE_LABEL).click();
  return paywall;
}

test('the paywall states the price and the terms of each product', async ({ app, page }) => {
  await app.open();
  const paywall = await openPaywall(page);
  await expect(getOption(paywall, /^Annual.*\$14\.99/)).toBeChecked();
  await expect(paywall).toContainText('Renews automatically at $14.99 a year');

  await getOption(paywall, /^Lifetime.*\$39\.99/).click();

  await expect(paywall).toContainText('One payment of $39.99');
});

test('a failed purchase names its cause and unlocks nothing', async ({ app, page }) => {
  await app.open();
  const paywall = await openPaywall(page);

  for (const [purchaseBehavior, expectedMessage] of [
    ['offline', 'Connect to the internet to purchase'],
    ['refused', 'The store declined this.'],
    ['cancelled', 'Cancelled. You were not charged.'],
  ]) {
    await app.changeSettings({ purchaseBehavior });
    await getButton(paywall, SUBSCRIBE_LABEL).click();
    await expect(paywall).toContainText(expectedMessage);
  }

  await getButton(paywall, 'Close').click();
  await expect(paywall).toBeHidden();
  await expect(page.getByTestId('close-gap-screen')).toBeHidden();
});

test('a paywall opened offline loads its prices on retry', async ({ app, page }) => {
  await app.open();
  await app.goOffline();
  await getButton(page, 'Close the gap').click();
  await expect(page.getByRole('alert')).toContainText('Connect to the internet to purchase');

  await app.goOnline();
  await getButton(page, 'Try again').click();

  await expect(getButton(page, SUBSCRIBE_LABEL)).toBeVisible();
});

test('a slow purchase that completes after Cancel is honored', async ({ app, page }) => {
  const paywall = await startSlowPurchase(app, page);
  await expect(paywall.getByRole('status')).toHaveText('Waiting for the store…');

  await getButton(paywall, 'Cancel').click();

  await expect(paywall).toContainText('If the store still confirms a purchase');
  await expect(page.getByTestId('close-gap-screen')).toBeVisible(SLOW_RESPONSE_OPTIONS);
});

test('a purchase that completes after the paywall closed opens no screen', async ({
  app,
  page,
}) => {
  const paywall = await startSlowPurchase(app, page);

  await getButton(paywall, 'Close').click();

  await expect(page.getByTestId('toast')).toContainText('Plus is active', SLOW_RESPONSE_OPTIONS);
  await expect(page.getByTestId('close-gap-screen')).toBeHidden();
});

test('the paywall says when there is nothing to restore', async ({ app, page }) => {
  await app.open();
  const paywall = await openPaywall(page);

  await getButton(paywall, 'Restore purchases').click();

  await expect(paywall).toContainText('Nothing to restore');
});

test('the gate opens offline after a restart, on the cached entitlement', async ({ app, page }) => {
  await app.open({ entitlement: 'annual' });
  await app.goOffline();
  await app.reload();

  await getButton(page, 'Close the gap').click();

  await expect(page.getByTestId('close-gap-screen')).toBeVisible();
});

test('Settings shows Plus as active after a purchase from its offer', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'Settings');

  await getButton(page, /^Get Plus/).click();
  await getOption(page, /^Lifetime/).click();
  await getButton(page, 'Buy for $39.99').click();

  await expect(page.getByText('Lifetime purchase. Nothing renews.')).toBeVisible();
});

test('Settings restores a purchase once the phone is online', async ({ app, page }) => {
  await app.open();
  await app.goOffline();
  await app.changeSettings({ entitlement: 'annual' });
  await openTab(page, 'Settings');
  await getButton(page, /^Restore purchases/).click();
  await expect(page.getByRole('alert')).toContainText('Connect to the internet to restore');

  await app.goOnline();
  await getButton(page, /^Restore purchases/).click();

  await expect(page.getByText(/^Annual subscription/)).toBeVisible();
});
