import { i18n } from '../locales/i18n';
import { selectLanguage } from './language.selector';
import type { StartListening } from './root.reducer';

export function startLanguageListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectLanguage(state) !== i18n.language,
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
}
