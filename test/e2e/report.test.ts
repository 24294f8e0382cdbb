import { expect, test } from './support/app.fixture';
import { getButton, getOption, logLabelFood, openTab } from './support/logging.support';

async function openReport(page) {
  await openTab(page, 'Week');
  await getButton(page, /^PDF review/).click();
}

/** The preview shares the HTML that a phone would print. This opens it in a new page. */
async function openSharedDocument(app) {
  const { buffer } = await app.captureSharedFile(() => getButton(app.page, 'Share PDF').click());
  const documentPage = await app.page.context().newPage();
  await documentPage.setContent(buffer.toString());
  return documentPage;
}

test('a free user gets the paywall, and the PDF review after a purchase', async ({ app, page }) => {
  await app.open({ sampleDayCount: 5 });

  await openReport(page);
  await expect(page.getByRole('heading', { name: 'Lupini Plus' })).toBeVisible();
  await expect(page.getByTestId('report-screen')).toHaveCount(0);
  await getButton(page, /^(Subscribe|Buy) for/).click();

  await expect(page.getByTestId('report-summary')).toContainText('5 of 5 days logged');
});

test('a year prints on exactly the pages that it numbers', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime', sampleDayCount: 365 });
  await openReport(page);
  await getOption(page, '365 days').click();

  const documentPage = await openSharedDocument(app);
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });

  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  await expect(documentPage.locator('footer').last()).toContainText('Jan 8, 2026 – Jan 7, 2027');
  await expect(documentPage.locator('footer').last()).toContainText(
    `Page ${pageCount} of ${pageCount}`,
  );
});

test('a food named with HTML prints as text', async ({ app, page }) => {
  const name = '<img src=x onerror=alert(1)>';
  await app.open({ entitlement: 'lifetime' });
  await logLabelFood(page, { name, protein: 10 });
  await openReport(page);

  const documentPage = await openSharedDocument(app);

  await expect(documentPage.getByText(name, { exact: true })).toBeVisible();
  await expect(documentPage.locator('img')).toHaveCount(0);
});

test('a range without meals says so and cannot be shared', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime', sampleDayCount: 1 });
  await openReport(page);

  await getButton(page, /^Last day/).click();
  await getOption(page, 'Tuesday, January 5, 2027').click();

  await expect(page.getByText('No meals in this period')).toBeVisible();
  await expect(getButton(page, 'Share PDF')).toBeDisabled();
});

test('a range over the limit says so and cannot be shared', async ({ app, page }) => {
  await app.open({ entitlement: 'lifetime', sampleDayCount: 1 });
  await openReport(page);
  await getOption(page, '365 days').click();

  await getButton(page, /^First day/).click();
  await getOption(page, 'Thursday, January 1, 2026').click();

  await expect(page.getByRole('alert')).toContainText('more than 366 days');
  await expect(getButton(page, 'Share PDF')).toBeDisabled();
});
