import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { SPINNER_DELAY_MS } from '../constants/layout.constant';
import { useFormatter } from '../hooks/useFormatter';
import { useTheme } from '../hooks/useTheme';
import { Box } from './Box';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface QueryStatus {
  isError: boolean;
  refetch: () => unknown;
}

/** What shows in place of a query's data: its error with a retry, or a spinner if it is slow. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  const { t } = useFormatter();
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('errors.readFailed')}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return <DelayedSpinner />;
}

function DelayedSpinner() {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Box padding="xl" testID="query-loading">
      {isSlow && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} size="large" />
      )}
    </Box>
  );
}
