import { v4 as createId } from 'uuid';
import type { SqlExecutor } from '../platform/database.interface';
import { parseName } from '../rules/name.rule';
import { deleteFolders, selectFolders, upsertFolders } from '../storage/folder.storage';
import { addFolderMembers, selectFolderMemberIds } from '../storage/savedMeal.storage';
import type { Folder, RemovedFolder } from '../types/savedMeal.type';
import type { ServiceContext } from './context.service';
import { writeSavedMealChanges } from './savedMeal.service';
import { assertValid } from './validation.service';

type FolderFields = Pick<Folder, 'id' | 'name'>;

/** Sorts by name with a collator, since SQLite puts accented letters after Z. */
export async function listFolders({ diary }: ServiceContext): Promise<Folder[]> {
  const collator = new Intl.Collator();
  const folders = await diary.read(selectFolders);
  return folders.sort((first, second) => collator.compare(first.name, second.name));
}

/** Creates a folder, or reuses one that already has `name`, and moves `savedMealId` into it. */
export function createFolder(
  { diary, platform }: ServiceContext,
  { name, savedMealId }: { name: string; savedMealId?: string },
): Promise<Folder> {
  return diary.write(async sql => {
    const now = platform.clock.getNow();
    const existingFolder = (await selectFolders(sql)).find(
      candidate => candidate.name.toLowerCase() === name.trim().toLowerCase(),
    );
    const folder = existingFolder ?? (await writeFolder(sql, { id: createId(), name }, now));
    if (savedMealId !== undefined) {
      await writeSavedMealChanges(sql, { id: savedMealId, changes: { folderId: folder.id } }, now);
    }
    return folder;
  });
}

export function renameFolder(context: ServiceContext, fields: FolderFields): Promise<Folder> {
  return context.diary.write(sql => writeFolder(sql, fields, context.platform.clock.getNow()));
}

/** Deletes `folder` only. The foreign key clears `folderId` on its saved meals. */
export function removeFolder({ diary }: ServiceContext, folder: Folder): Promise<RemovedFolder> {
  return diary.write(async sql => {
    const savedMealIds = await selectFolderMemberIds(sql, folder.id);
    await deleteFolders(sql, [folder.id]);
    return { folder, savedMealIds };
  });
}

/** Undoes `removeFolder`. A saved meal that has since moved to another folder stays there. */
export function restoreFolder(
  { diary }: ServiceContext,
  { folder, savedMealIds }: RemovedFolder,
): Promise<void> {
  return diary.write(async sql => {
    await upsertFolders(sql, [folder]);
    await addFolderMembers(sql, folder.id, savedMealIds);
  });
}

async function writeFolder(sql: SqlExecutor, { id, name }: FolderFields, now: Date) {
  assertValid(parseName(name).error);
  const folder: Folder = { id, name: name.trim(), updatedAt: now.toISOString() };
  await upsertFolders(sql, [folder]);
  return folder;
}
