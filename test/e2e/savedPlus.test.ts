import { expect, test } from './support/app.fixture';
import { getButton, getField, getOption, openTab, runMenuAction } from './support/logging.support';
import { getSavedCards, submitSheet } from './support/saved.support';

const MEAL_NAME = 'Overnight oats';
const SAMPLE_FAVORITE_COUNT = 4;

const getChip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getCover = page => page.getByRole('img', { name: `Cover photo: ${MEAL_NAME}` });
const getPaywall = page => page.getByRole('heading', { name: 'Lupini Plus' });

async function openSavedTab(app, settings = {}) {
  await app.open({ sampleDayCount: 1, entitlement: 'lifetime', ...settings });
  await openTab(app.page, 'Saved');
}

async function moveToNewFolder(page, folderName) {
  await runMenuAction(page, MEAL_NAME, 'Move to folder');
  await getButton(page, 'New folder').click();
  await submitSheet(page, 'Name', folderName);
}

async function addTags(page, text) {
  await runMenuAction(page, MEAL_NAME, 'Tags');
  await submitSheet(page, 'New tags', text);
}

async function chooseCover(app) {
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await app.page.screenshot() };
  const chooseButton = getButton(app.page, 'Choose a photo');
  await runMenuAction(app.page, MEAL_NAME, 'Cover photo');
  await app.pickFile(() => chooseButton.click(), photo);
  await chooseButton.waitFor({ state: 'detached' });
}

test('folders, tags and covers show a free user the paywall', async ({ app, page }) => {
  await openSavedTab(app, { entitlement: 'none' });

  for (const actionName of [/^Move to folder/, /^Tags/, /^Cover photo/]) {
    await runMenuAction(page, MEAL_NAME, actionName);
    await expect(getPaywall(page)).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(getPaywall(page)).toBeHidden();
  }
  await getButton(page, 'Folders').click();
  await expect(getPaywall(page)).toBeVisible();
});

test('folder and tag chips filter the list', async ({ app, page }) => {
  await openSavedTab(app);
  await moveToNewFolder(page, 'Mornings');
  await runMenuAction(page, 'Eggs on toast', 'Move to folder');
  await getOption(page, 'Mornings').click();
  await addTags(page, 'quick, cold');

  await getChip(page, 'Folder: Mornings').click();
  await expect(getSavedCards(page)).toHaveText([/Overnight oats/, /Eggs on toast/]);
  await getChip(page, 'Tag: quick').click();
  await expect(getSavedCards(page)).toHaveText([/Overnight oats/]);
});

test('undoing the delete of a renamed folder restores its name and members', async ({
  app,
  page,
}) => {
  await openSavedTab(app);
  await moveToNewFolder(page, 'Mornings');
  await getButton(page, 'Folders').click();
  await getButton(page, 'Rename folder: Mornings').click();
  await submitSheet(page, 'Name', 'Early');
  await getButton(page, 'Delete folder: Early').click();
  await expect(page.getByTestId('saved-screen')).not.toContainText('Early');

  await getButton(page, 'Undo').click();

  await getChip(page, 'Folder: Early').click();
  await expect(getSavedCards(page)).toHaveText([/Overnight oats/]);
});

test('removing a cover can be undone', async ({ app, page }) => {
  await openSavedTab(app);
  await chooseCover(app);
  await runMenuAction(page, MEAL_NAME, 'Cover photo');
  await getButton(page, 'Remove photo').click();
  await expect(getCover(page)).toHaveCount(0);

  await getButton(page, 'Undo').click();

  await expect(getCover(getSavedCards(page))).toBeVisible();
});

test('denied photo permission leaves the cover empty and leads to the settings', async ({
  app,
  page,
}) => {
  await openSavedTab(app, { photoPermission: 'denied' });
  const settingsPrompts = [];
  page.on('dialog', dialog => {
    settingsPrompts.push(dialog.message());
    dialog.dismiss();
  });
  await runMenuAction(page, MEAL_NAME, 'Cover photo');

  await getButton(page, 'Choose a photo').click();

  await expect(page.getByRole('alert')).toContainText('allow access under Photos');
  await expect(page.locator('img')).toHaveCount(0);
  await getButton(page, 'Open phone settings').click();
  await expect.poll(() => settingsPrompts).toHaveLength(1);
});

test('a lapse of Plus lists every meal, and an edit keeps its folder, tags and cover', async ({
  app,
  page,
}) => {
  await openSavedTab(app);
  await moveToNewFolder(page, 'Mornings');
  await addTags(page, 'quick');
  await chooseCover(app);
  await getChip(page, 'Folder: Mornings').click();

  await app.changeSettings({ entitlement: 'none' });
  await expect(getSavedCards(page)).toHaveCount(SAMPLE_FAVORITE_COUNT);
  await expect(getCover(page)).toBeHidden();
  await runMenuAction(page, MEAL_NAME, 'Edit');
  await getField(page, 'Name').fill(`${MEAL_NAME} II`);
  await getButton(page, 'Save').click();
  await getButton(page, `Options for ${MEAL_NAME} II`).waitFor();

  await app.changeSettings({ entitlement: 'annual' });
  await app.reload();
  await openTab(page, 'Saved');
  await expect(getSavedCards(page).first()).toContainText(/oats II.*Mornings.*quick/);
  await expect(getCover(page)).toBeVisible();
});
