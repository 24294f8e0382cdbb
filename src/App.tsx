import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DisplayProvider } from './components/DisplayProvider';
import { PaywallProvider } from './components/Paywall/PaywallProvider';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastProvider } from './components/ToastProvider';
import { useEnvironmentSync } from './hooks/useEnvironmentSync';
import { PlatformContext } from './hooks/usePlatform';
import { useAppSelector } from './hooks/useStore';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppPlatform } from './platform/platform.interface';
import { DiaryRecoveryScreen } from './screens/DiaryRecoveryScreen';
import { createAppStore, type AppStore } from './store/app.store';
import { selectIsDiaryCorrupt } from './store/corruption.slice';
import { useLoadDraftQuery } from './store/draft.api';

export function App({ platform }: { platform: AppPlatform }) {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    createAppStore(platform).then(setStore);
  }, [platform]);

  if (!store) {
    return null;
  }
  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <DisplayProvider>
                  <ToastProvider>
                    <AppContent />
                  </ToastProvider>
                </DisplayProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </PlatformContext>
  );
}

function AppContent() {
  useEnvironmentSync();
  // This is the diary's first read, so it fails exactly when the diary does not open.
  const { data: restoredDraft, error } = useLoadDraftQuery();
  const isDiaryCorrupt = useAppSelector(selectIsDiaryCorrupt);

  if (error || isDiaryCorrupt) {
    return <DiaryRecoveryScreen />;
  }
  if (restoredDraft === undefined) {
    return null;
  }
  return (
    <PaywallProvider>
      <RootNavigator restoredDraft={restoredDraft} />
    </PaywallProvider>
  );
}
