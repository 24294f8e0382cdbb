import { memo, useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useSheet } from '../../hooks/useSheet';
import type { SearchScope } from '../../types/foodList.type';
import { AmountPicker, type AmountRequest } from '../AmountPicker/AmountPicker';
import { QueryFallback } from '../QueryFallback';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { ScopeSwitch } from './ScopeSwitch';

interface SearchResultsProps {
  query: string;
  /** Called when the user has finished with a row and may type the next query. */
  onAdded: () => void;
}

/** Every prop of the list keeps its identity until new rows arrive, so it renders once a keystroke. */
export const SearchResults = memo(function SearchResults({ query, onAdded }: SearchResultsProps) {
  const [scope, setScope] = useState<SearchScope>('all');
  const search = useFoodSearch(query, scope);
  const picker = useSheet<AmountRequest>();
  const { open: openPicker } = picker;
  const header = useMemo(() => <ScopeSwitch scope={scope} onChange={setScope} />, [scope]);

  const pickAmount = useCallback(
    (request: AmountRequest) => {
      Keyboard.dismiss();
      openPicker(request);
    },
    [openPicker],
  );

  function renderEmptyState() {
    if (!search.entries) {
      return <QueryFallback query={search} />;
    }
    return search.entries.length === 0 ? (
      <NoResults query={search.answeredQuery} scope={scope} onSearchAll={() => setScope('all')} />
    ) : null;
  }

  return (
    <>
      <ResultList
        emptyState={renderEmptyState()}
        entries={search.entries}
        header={header}
        lastAmounts={search.lastAmounts}
        query={search.answeredQuery}
        onAdded={onAdded}
        onEndReached={search.loadNextPage}
        onPickAmount={pickAmount}
      />
      <AmountPicker sheet={picker} onHidden={onAdded} />
    </>
  );
});
