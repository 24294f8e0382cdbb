import type { SqlExecutor } from '../platform/database.interface';
import type { AppPlatform } from '../platform/platform.interface';
import type { Database } from '../storage/database.storage';
import { openDiary } from '../storage/diary.storage';

/** The first parameter of every service function. */
export interface ServiceContext {
  platform: AppPlatform;
  diary: Database;
  catalog: SqlExecutor;
}

/** Each database opens on first use, so Today never waits for the catalog. */
export function createServiceContext(platform: AppPlatform): ServiceContext {
  const getDiary = cacheUnlessRejected(() => openDiary(platform.databases));
  const getCatalog = cacheUnlessRejected(() => platform.databases.openCatalog());
  return {
    platform,
    diary: {
      read: async operation => (await getDiary()).read(operation),
      write: async operation => (await getDiary()).write(operation),
    },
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
