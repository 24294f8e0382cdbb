import { MAX_BACKUP_BYTES } from '../constants/backup.constant';
import type { PickedDocument } from '../platform/file.interface';
import { parseBackup } from '../rules/backupReader.rule';
import type { ParsedBackup } from '../types/backup.type';
import type { ServiceContext } from './context.service';

/** Validates the file that the user picks, and writes nothing. Resolves to `null` on cancel. */
export async function pickBackup({ platform }: ServiceContext): Promise<ParsedBackup | null> {
  try {
    const document = await platform.documents.pickDocument();
    return document && (await readBackup(document));
  } catch {
    return { error: { code: 'unreadable' } };
  }
}

async function readBackup(document: PickedDocument): Promise<ParsedBackup> {
  if (document.byteCount > MAX_BACKUP_BYTES) {
    return { error: { code: 'tooLarge' } };
  }
  return parseBackup(await document.readText());
}
