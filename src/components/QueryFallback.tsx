import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { Box } from './Box';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface QueryStatus {
  isError: boolean;
  refetch: () => unknown;
}

/** What shows in place of a query's data: its error with a retry, or else a spinner. */
export function QueryFallback({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isError) {
    return (
      <EmptyState icon="alert-circle-outline" title={t('errors.readFailed')}>
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <Box padding="xl">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} size="large" />
    </Box>
  );
}
