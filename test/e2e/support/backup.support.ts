import path from 'node:path';
import { getButton, getOption, openTab } from './logging.support';

/** Two meals and goals of 90.5 g and 30 g, with the language set to German. */
export const FIXTURE_BACKUP_PATH = path.join(__dirname, '../../fixtures/v1/backup.json');

export const TEXT_FILE = {
  name: 'shopping.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Milk, eggs, lentils'),
};

/** Opens Settings and exports. `content` is the parsed file. */
export async function exportBackup(app) {
  await openTab(app.page, 'Settings');
  const file = await app.captureSharedFile(() => getButton(app.page, /^Export backup/).click());
  return { ...file, content: JSON.parse(file.buffer) };
}

/** On Settings or the recovery screen: picks `file` for a restore. */
export function pickBackupFile(app, file) {
  return app.pickFile(() => getButton(app.page, /^Restore backup/).click(), file);
}

/** Opens Settings and starts to replace the diary with `file`. */
export async function replaceDiary(app, file) {
  await openTab(app.page, 'Settings');
  await pickBackupFile(app, file);
  await getOption(app.page, /^Replace/).click();
  await getButton(app.page, 'Replace my diary').click();
}
