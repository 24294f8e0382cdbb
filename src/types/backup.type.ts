import type { RESTORE_MODES } from '../constants/backup.constant';
import type { DatedGoals } from './goal.type';
import type { LabelFood } from './labelFood.type';
import type { Meal, Recent } from './meal.type';
import type { ReviewUnlock, Settings } from './preference.type';
import type { Folder, SavedMeal } from './savedMeal.type';

/** Everything in the diary database except the draft. */
export interface DiaryRecords {
  goalHistory: DatedGoals[];
  meals: Meal[];
  savedMeals: SavedMeal[];
  labelFoods: LabelFood[];
  folders: Folder[];
  recents: Recent[];
}

/** The preferences that move to another phone. The entitlement is never among them. */
export interface BackupPreferences {
  settings: Pick<Settings, 'language' | 'unit' | 'theme'>;
  reviewUnlock: ReviewUnlock | null;
}

export interface BackupCover {
  fileName: string;
  base64: string;
}

export interface Backup {
  exportedAt: string;
  records: DiaryRecords;
  preferences: BackupPreferences;
  covers: BackupCover[];
}

/** Each code has a message under `backup.causes` in the locale files. */
export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'utf16'
  | 'notABackup'
  | 'malformed'
  | 'newerVersion'
  | 'invalidValue'
  | 'duplicateId'
  | 'danglingReference'
  | 'unknownUnit';

export interface BackupError {
  code: BackupErrorCode;
  /** The location of the refused value in the file, such as `meals[3].date`. */
  path?: string;
}

export type ParsedBackup =
  { backup: Backup; error?: undefined } | { backup?: undefined; error: BackupError };

export type RestoreMode = (typeof RESTORE_MODES)[number];

/** What a replace removed and wrote, so that it can be undone. */
export interface ReplaceReceipt {
  previousRecords: DiaryRecords;
  previousPreferences: BackupPreferences;
  restoredRecords: DiaryRecords;
}
