import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../../../catalog/paths.constant';
import type { TourDriver } from '../tour.driver';

async function createPhoto() {
  const buffer = await sharp(path.join(PROJECT_DIRECTORY, 'assets/mark.svg')).png().toBuffer();
  return { name: 'photo.png', mimeType: 'image/png', buffer };
}

export async function tourFolders(tour: TourDriver): Promise<void> {
  await tour.openApp({ sampleDayCount: 1, entitlement: 'lifetime', photoPermission: 'denied' });
  await tour.openTab('saved');
  await tour.selectOption('saved.sections.batch.name');
  await tour.pressButton('saved.folders.title');
  await tour.visitCheckpoint('none', 'saved.folders.emptyTitle');
  await tour.closeSheet('saved.folders.create');
  await tour.fillField('common.name', 'Winter');
  await tour.visitCheckpoint('name', 'common.name');
  await tour.closeSheet('common.save');
  await tour.visitCheckpoint('list', 'saved.folders.note');
  await tour.closeSheet();
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('saved.folders.move');
  await tour.visitCheckpoint('picker', 'saved.folders.none');
  await tour.closeSheet();

  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('saved.tags.title');
  await tour.fillField('saved.tags.field', 'quick, for the Sundays when the whole family is here');
  await tour.closeSheet('common.save');
  await tour.pressButton('common.dismiss');
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('saved.tags.title');
  await tour.visitCheckpoint('tags', 'saved.tags.hint');
  await tour.closeSheet();

  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('saved.cover.title');
  await tour.visitCheckpoint('cover-none', 'saved.cover.none');
  await tour.pressButton('saved.cover.choose');
  await tour.visitCheckpoint('cover-denied', 'saved.cover.denied');
  await tour.app.changeSettings({ photoPermission: 'granted' });
  await tour.pickFile('saved.cover.choose', await createPhoto());
  await tour.pressButton('common.dismiss');
  await tour.page.getByRole('dialog').waitFor({ state: 'detached' });
  await tour.visitCheckpoint('tagged-card', 'saved.cover.image');
  await tour.pressButton('common.optionsFor');
  await tour.closeSheet('saved.cover.title');
  await tour.visitCheckpoint('cover', 'saved.cover.remove');
}
