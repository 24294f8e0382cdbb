import { createSharedState } from './shared.state';

/** Part of the diary's and the cover directory's names. Archiving the diary increments it. */
export const diaryGeneration = createSharedState('diaryGeneration', 0);
