import { isAnyOf } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { publishWidgetSnapshot } from '../services/widget.service';
import { baseApi } from './base.api';
import { markDraftSaved } from './draft.slice';
import { selectToday } from './environment.slice';
import { selectFormatter } from './language.selector';
import { resumeApp, startApp } from './lifecycle.action';
import type { StartListening } from './root.reducer';

/** RTK Query has a matcher for each endpoint, but none for all mutations. */
const MUTATION_FULFILLED = `${baseApi.reducerPath}/executeMutation/fulfilled`;

const isStartOrResume = isAnyOf(startApp, resumeApp);

/** Publishes the snapshot whenever the diary, the date, the language or the locale changes. */
export function startWidgetListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      action.type === MUTATION_FULFILLED ||
      markDraftSaved.match(action) ||
      isStartOrResume(action) ||
      selectToday(state) !== selectToday(previousState) ||
      selectFormatter(state) !== selectFormatter(previousState),
    effect: async (_action, { extra, getState }) => {
      const state = getState();
      // After a failure the widget keeps its last snapshot until the next change or resume.
      await publishWidgetSnapshot(extra, selectToday(state), selectFormatter(state)).catch(noop);
    },
  });
}
