import { setPreferences } from '../../../src/store/preference.slice';

/** Receives the app's store as the Redux DevTools extension would. Call it before `app.open`. */
export function connectStore(page) {
  return page.addInitScript(() => {
    window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
      () =>
      (...enhancers) =>
      createStore =>
      (...parameters) => {
        const createEnhancedStore = enhancers.reduceRight(
          (next, enhance) => enhance(next),
          createStore,
        );
        window.appStore = createEnhancedStore(...parameters);
        return window.appStore;
      };
  });
}

export function readIsPlusActive(page) {
  return page.evaluate(() => window.appStore.getState().preferences.entitlement?.plusActive);
}

/** Changes the theme without leaving the current screen. */
export function applyTheme(page, theme) {
  return page.evaluate(
    ({ type, theme }) => {
      const { settings } = window.appStore.getState().preferences;
      window.appStore.dispatch({ type, payload: { settings: { ...settings, theme } } });
    },
    { type: setPreferences.type, theme },
  );
}
