import { BACKUP_PATH, INVALID_BACKUP_PATH } from '../tour.data';
import type { TourDriver } from '../tour.driver';

export async function tourSettings(tour: TourDriver): Promise<void> {
  await tour.openApp({ entitlement: 'annual' });
  await tour.openTab('settings');
  await tour.visitCheckpoint('list', 'paywall.active');
  for (const setting of ['language', 'units', 'theme'] as const) {
    await tour.pressRow(`settings.${setting}`);
    await tour.visitCheckpoint(setting, 'common.close');
    await tour.closeSheet();
  }
  await tour.pressRow('sources.title');
  await tour.visitCheckpoint('sources', 'sources.tables.title');
  await tour.pressButton('common.back');

  await tour.pickFile('backup.restore.title', INVALID_BACKUP_PATH);
  await tour.visitCheckpoint('backup-invalid', 'backup.invalid.title');
  await tour.pickFile('backup.invalid.pickAnother', BACKUP_PATH);
  await tour.visitCheckpoint('restore', 'backup.restore.sheetTitle');
  await tour.app.changeSettings({ isDiskFull: true });
  await tour.selectOption('backup.modes.replace.title');
  await tour.pressButton('backup.restore.confirmReplace');
  await tour.visitCheckpoint('restore-failed', 'backup.restore.failed');
}
