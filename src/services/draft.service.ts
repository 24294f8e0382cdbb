import { deleteDraft, findDraft, upsertDraft } from '../storage/draft.storage';
import type { Draft } from '../types/draft.type';
import type { ServiceContext } from './context.service';
import { writeMeal } from './meal.service';
import { writeSavedMeal } from './savedMeal.service';

/** Returns the draft that was open when the app last stopped. */
export function loadDraft({ diary }: ServiceContext): Promise<Draft | null> {
  return diary.read(findDraft);
}

/** Stores `draft` for the next start, or deletes the stored one if `draft` is `null`. */
export function persistDraft({ diary }: ServiceContext, draft: Draft | null): Promise<void> {
  return diary.write(sql => (draft ? upsertDraft(sql, draft) : deleteDraft(sql)));
}

/** Writes the draft's record and deletes the draft, in one transaction. */
export function commitDraft({ diary, platform }: ServiceContext, draft: Draft): Promise<void> {
  return diary.write(async sql => {
    const now = platform.clock.getNow();
    if (draft.kind === 'meal') {
      await writeMeal(sql, draft.record, now);
    } else {
      await writeSavedMeal(sql, draft.record, now);
    }
    await deleteDraft(sql);
  });
}
