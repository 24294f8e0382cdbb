import { unionBy } from 'es-toolkit';
import type { BackupPreferences, DiaryRecords, ReplaceReceipt } from '../types/backup.type';
import type { DatedGoals } from '../types/goal.type';
import type { Recent } from '../types/meal.type';
import { getFoodKey } from './food.rule';

type Version = [key: string, editedAt: string];

const getRecordVersion = (record: { id: string; updatedAt: string }): Version => [
  record.id,
  record.updatedAt,
];
const getGoalVersion = (goals: DatedGoals): Version => [goals.effectiveFrom, goals.updatedAt];
const getRecentVersion = (recent: Recent): Version => [getFoodKey(recent.foodRef), recent.usedAt];

/** Returns the records of `incoming` that `existing` lacks, or has with an earlier edit time. */
export function findNewerRecords(incoming: DiaryRecords, existing: DiaryRecords): DiaryRecords {
  return filterRecords(
    incoming,
    existing,
    (editedAt, existingEditedAt) => editedAt > existingEditedAt,
  );
}

/** Keeps the records of `incoming` that `existing` lacks, or whose edit times satisfy `predicate`. */
function filterRecords(
  incoming: DiaryRecords,
  existing: DiaryRecords,
  predicate: (editedAt: string, existingEditedAt: string) => boolean,
): DiaryRecords {
  function filterEntries<Entry>(
    entries: Entry[],
    existingEntries: Entry[],
    getVersion: (entry: NoInfer<Entry>) => Version,
  ): Entry[] {
    const existingEditTimes = new Map(existingEntries.map(getVersion));
    return entries.filter(entry => {
      const [key, editedAt] = getVersion(entry);
      const existingEditedAt = existingEditTimes.get(key);
      return existingEditedAt === undefined || predicate(editedAt, existingEditedAt);
    });
  }

  return {
    goalHistory: filterEntries(incoming.goalHistory, existing.goalHistory, getGoalVersion),
    meals: filterEntries(incoming.meals, existing.meals, getRecordVersion),
    savedMeals: filterEntries(incoming.savedMeals, existing.savedMeals, getRecordVersion),
    labelFoods: filterEntries(incoming.labelFoods, existing.labelFoods, getRecordVersion),
    folders: filterEntries(incoming.folders, existing.folders, getRecordVersion),
    recents: filterEntries(incoming.recents, existing.recents, getRecentVersion),
  };
}

/** Returns what the user added or edited after a replace, with the folders that it needs. */
export function findEditsSinceReplace(
  current: DiaryRecords,
  receipt: ReplaceReceipt,
): DiaryRecords {
  // The exporting phone's clock may be ahead, so a later edit can have an earlier time.
  const edits = filterRecords(
    current,
    receipt.restoredRecords,
    (editedAt, restoredEditedAt) => editedAt !== restoredEditedAt,
  );
  const usedFolderIds = new Set(edits.savedMeals.map(savedMeal => savedMeal.folderId));
  const previousFolderIds = new Set(receipt.previousRecords.folders.map(folder => folder.id));
  const neededFolders = current.folders.filter(
    ({ id }) => usedFolderIds.has(id) && !previousFolderIds.has(id),
  );
  return { ...edits, folders: unionBy(edits.folders, neededFolders, folder => folder.id) };
}

/** Goals do not count, because the welcome sets them on a new phone. */
export function isDiaryEmpty({ meals, savedMeals, labelFoods }: DiaryRecords): boolean {
  return [meals, savedMeals, labelFoods].every(records => records.length === 0);
}

/** A free review recorded on the phone never moves. */
export function combinePreferences(
  phone: BackupPreferences,
  backup: BackupPreferences,
  { shouldRestoreSettings }: { shouldRestoreSettings: boolean },
): BackupPreferences {
  return {
    settings: shouldRestoreSettings ? backup.settings : phone.settings,
    reviewUnlock: phone.reviewUnlock ?? backup.reviewUnlock,
  };
}
