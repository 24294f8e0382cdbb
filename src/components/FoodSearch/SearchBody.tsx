import { useFormatter } from '../../hooks/useFormatter';
import { useQueryField } from '../../hooks/useQueryField';
import { Box } from '../Box';
import { SearchField } from '../SearchField';
import { SearchResults } from './SearchResults';

/** The field and its results. It owns the query, so that typing renders nothing around it. */
export function SearchBody() {
  const { t } = useFormatter();
  const { query, fieldProps, selectText } = useQueryField();
  return (
    <>
      <Box paddingX="md" paddingY="sm">
        <SearchField autoFocus label={t('search.field')} {...fieldProps} />
      </Box>
      <SearchResults query={query} onAdded={selectText} />
    </>
  );
}
