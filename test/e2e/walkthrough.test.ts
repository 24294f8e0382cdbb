import { expect, test } from './support/app.fixture';
import { exportBackup, replaceDiary } from './support/backup.support';
import {
  getButton,
  getField,
  getMealCards,
  getOption,
  getRing,
  logFood,
  logLabelFood,
  openTab,
  runMenuAction,
} from './support/logging.support';
import { getSavedCards, openSavedSection, submitSheet } from './support/saved.support';

async function shareAndGoBack(app, buttonName) {
  const file = await app.captureSharedFile(() => getButton(app.page, buttonName).click());
  await getButton(app.page, 'Back').click();
  return file;
}

async function visitScreen(page, buttonName, contentTestId) {
  await getButton(page, buttonName).click();
  await page.getByTestId(contentTestId).waitFor();
  await getButton(page, 'Back').click();
}

test('a walk through the app sends no request and logs no meal content', async ({
  app,
  context,
  page,
}) => {
  const logMessages = [];
  const requestUrls = [];
  context.on('console', message => logMessages.push(message.text()));
  await app.open({ entitlement: 'lifetime', sampleDayCount: 10 });
  context.on('request', request => requestUrls.push(request.url()));

  await logFood(page, 'Lentils, cooked');
  await logLabelFood(page, { name: 'Tiramisu', protein: 5 });
  await runMenuAction(page, 'Breakfast', 'Save as favorite');
  await submitSheet(page, 'Name', 'Brunch');
  await visitScreen(page, /^Close the gap/, 'close-gap-screen');
  await getButton(page, 'Share this day').click();
  await shareAndGoBack(app, 'Share image');
  await openTab(page, 'Week');
  await visitScreen(page, /^Weekly review/, 'review-averages');
  await getButton(page, /^PDF review/).click();
  await shareAndGoBack(app, 'Share PDF');
  await getOption(page, /^Insights/).click();
  await page.getByTestId('ranking-row').first().waitFor();
  await openTab(page, 'Saved');
  await app.changeSettings({ isDiskFull: true });
  await runMenuAction(page, 'Brunch', 'Delete');
  await page.getByText('That could not be saved').waitFor();
  await app.changeSettings({ isDiskFull: false });
  await replaceDiary(app, (await exportBackup(app)).filePath);
  await visitScreen(page, /^Goals/, 'goals-screen');
  await visitScreen(page, /^Sources/, 'sources-screen');

  expect(requestUrls.filter(url => /^https?:/.test(url))).toEqual([]);
  expect(logMessages.join('\n')).not.toMatch(/Lentils|Tiramisu|Brunch/);
});

test('a total just under its goal reads the same on every screen and output', async ({
  app,
  page,
}) => {
  const expectedGrams = /83\.9\sg/;
  await app.open({ entitlement: 'lifetime', sampleDayCount: 1 });
  await app.changeSettings({ dateTime: '2027-01-14T12:30' });
  await logLabelFood(page, { name: 'Isolate', protein: 83.98 });

  await expect(getRing(page, 'protein')).toContainText(/83\.9\s*of 84\sg/);
  await expect
    .poll(() => app.readWidgetSnapshot())
    .toMatchObject({ content: { proteinRing: { figure: '83.9' } } });
  await getButton(page, 'Share this day').click();
  await expect(page.getByTestId('share-card')).toContainText(expectedGrams);
  await getButton(page, 'Back').click();
  await openTab(page, 'Week');
  await expect(page.getByTestId('protein-week-chart')).toContainText(expectedGrams);
  await getButton(page, /^Weekly review/).click();
  await expect(page.getByTestId('review-averages')).toContainText(expectedGrams);
  await getButton(page, 'Back').click();
  await getButton(page, /^Share this week/).click();
  await expect(page.getByTestId('share-card')).toContainText(expectedGrams);
  await getButton(page, 'Back').click();
  await getButton(page, /^PDF review/).click();
  expect((await shareAndGoBack(app, 'Share PDF')).buffer.toString()).toMatch(expectedGrams);
});

test('an odd name is unchanged in lists, fields, toasts, labels and cards', async ({
  app,
  page,
}) => {
  const name = `"a'); --<b>&amp; {{name}} $t(common.today) $& 🥑 عدس`;
  await app.open({ entitlement: 'lifetime' });
  await logLabelFood(page, { name, protein: 10 });
  await expect(getMealCards(page)).toContainText(name);

  await runMenuAction(page, 'Lunch', 'Rename');
  await submitSheet(page, 'Name', name);
  await runMenuAction(page, name, 'Share');
  await expect(page.getByTestId('share-card').getByText(name, { exact: true })).toHaveCount(2);
  await getButton(page, 'Back').click();
  await runMenuAction(page, name, 'Save as favorite');
  await expect(getField(page, 'Name')).toHaveValue(name);
  await getButton(page, 'Save').click();
  await expect(page.getByText(`Added to favorites: ${name}`)).toBeVisible();
  await runMenuAction(page, name, 'Delete');
  await expect(page.getByText(`Deleted: ${name}`)).toBeVisible();
  await openSavedSection(page, 'Favorites');
  await expect(getButton(getSavedCards(page), `Options for ${name}`)).toBeVisible();
});
