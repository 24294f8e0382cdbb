import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../catalog/paths.constant';
import type { Language } from '../../src/types/language.type';

export const BACKUP_PATH = path.join(PROJECT_DIRECTORY, 'test/fixtures/v1/backup.json');

export const INVALID_BACKUP_PATH = path.join(PROJECT_DIRECTORY, 'app.json');

export const LENTIL_QUERIES: Record<Language, string> = {
  en: 'lentils',
  de: 'Linsen',
  fr: 'lentilles',
  es: 'lentejas',
  it: 'lenticchie',
  pt: 'lentilha',
};

export const UNMATCHED_QUERY = 'qxzqxz';
