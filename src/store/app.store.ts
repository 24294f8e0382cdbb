import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppPlatform } from '../platform/platform.interface';
import { createServiceContext, type ServiceContext } from '../services/context.service';
import { readPreferences } from '../storage/preference.storage';
import { baseApi } from './base.api';
import { startCatalogListener } from './catalog.listener';
import { reportCorruption } from './corruption.slice';
import { startCoverListener } from './cover.listener';
import { startDraftListener } from './draft.listener';
import { startEntitlementListener } from './entitlement.listener';
import { readEnvironment } from './environment.slice';
import { startLanguageListener } from './language.listener';
import { startApp } from './lifecycle.action';
import { startReviewListener } from './review.listener';
import { rootReducer, type AppDispatch, type RootState } from './root.reducer';
import { startWidgetListener } from './widget.listener';

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;

export async function createAppStore(platform: AppPlatform) {
  const context: ServiceContext = createServiceContext(platform, () => {
    store.dispatch(reportCorruption());
  });
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ServiceContext
  >({ extra: context });
  startCatalogListener(startListening);
  startCoverListener(startListening);
  startDraftListener(startListening);
  startEntitlementListener(startListening);
  startLanguageListener(startListening);
  startReviewListener(startListening);
  startWidgetListener(startListening);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences: await readPreferences(platform.keyValueStore),
      environment: readEnvironment(platform),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These debug checks traverse every cached meal on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(baseApi.middleware),
    // The default batching waits for an animation frame, which delays each search result.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(startApp());
  return store;
}
