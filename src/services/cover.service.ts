import { compact, difference } from 'es-toolkit';
import { v4 as createId } from 'uuid';
import { MAX_COVER_DIMENSION } from '../constants/savedMeal.constant';
import type { PhotoPickResult } from '../platform/image.interface';
import { findDraft } from '../storage/draft.storage';
import { selectCoverFileNames } from '../storage/savedMeal.storage';
import type { ServiceContext } from './context.service';
import { changeSavedMeal } from './savedMeal.service';

// Editing or deleting a saved meal never overwrites or removes its cover file, so any Undo still
// finds it. `removeUnusedCovers` frees the space at the next start.

export function pickCoverPhoto({ platform }: ServiceContext): Promise<PhotoPickResult> {
  return platform.photos.pickPhoto(MAX_COVER_DIMENSION);
}

export function getCoverUri({ platform }: ServiceContext, fileName: string): Promise<string> {
  return platform.covers.getCoverUri(fileName);
}

/** Writes the file before the row, so that no row ever refers to a missing file. */
export async function saveCover(
  context: ServiceContext,
  { savedMealId, base64 }: { savedMealId: string; base64: string },
): Promise<void> {
  const { covers } = context.platform;
  const coverFileName = `${createId()}.jpg`;
  try {
    await covers.writeCover(coverFileName, base64);
    await changeSavedMeal(context, { id: savedMealId, changes: { coverFileName } });
  } catch (error) {
    await covers.removeCover(coverFileName);
    throw error;
  }
}

/** Removes the files that no saved meal or draft refers to, or none if the diary is unreadable. */
export async function removeUnusedCovers({ diary, platform }: ServiceContext): Promise<void> {
  const storedFileNames = await platform.covers.listCovers();
  const usedFileNames = await diary.read(async sql => {
    const draft = await findDraft(sql);
    const draftFileName = draft?.kind === 'savedMeal' ? draft.record.coverFileName : null;
    return compact([draftFileName, ...(await selectCoverFileNames(sql))]);
  });
  for (const fileName of difference(storedFileNames, usedFileNames)) {
    await platform.covers.removeCover(fileName);
  }
}
