import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/Screen';

/** A navigator's `screenLayout`: a crash in one screen leaves the rest of the app usable. */
export function renderScreenBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen testID="crash-screen">
      <EmptyState
        icon="alert-circle-outline"
        message={t('errors.crash.message')}
        title={t('errors.crash.title')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button label={t('common.back')} variant="tinted" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
