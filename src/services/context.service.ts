import { noop } from 'es-toolkit';
import type { SqlExecutor } from '../platform/database.interface';
import type { AppPlatform } from '../platform/platform.interface';
import { createDiary, type Diary } from '../storage/diary.storage';

/** The first parameter of every service function. */
export interface ServiceContext {
  platform: AppPlatform;
  diary: Diary;
  catalog: SqlExecutor;
}

/** Each database opens on first use, so Today never waits for the catalog. */
export function createServiceContext(
  platform: AppPlatform,
  onDiaryCorruption: () => void = noop,
): ServiceContext {
  const getCatalog = cacheUnlessRejected(() => platform.databases.openCatalog());
  return {
    platform,
    diary: createDiary(platform.databases, onDiaryCorruption),
    catalog: {
      execute: async (sql, parameters) => (await getCatalog()).execute(sql, parameters),
    },
  };
}

/** Shares one call of `load` between all callers. After a rejection, the next caller retries. */
function cacheUnlessRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let cachedPromise: Promise<Value> | undefined;
  return () => {
    cachedPromise ??= load().catch((error: unknown) => {
      cachedPromise = undefined;
      throw error;
    });
    return cachedPromise;
  };
}
