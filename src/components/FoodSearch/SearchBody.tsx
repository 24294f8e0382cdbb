import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useSheet } from '../../hooks/useSheet';
import type { SearchScope } from '../../types/foodList.type';
import { AmountPicker, type AmountRequest } from '../AmountPicker/AmountPicker';
import { QueryFallback } from '../QueryFallback';
import { NoResults } from './NoResults';
import { QueryField, type QueryFieldHandle } from './QueryField';
import { ResultList } from './ResultList';
import { ScopeSwitch } from './ScopeSwitch';

/** The field and its results. A keystroke renders them once, when its rows arrive. */
export function SearchBody() {
  const [scope, setScope] = useState<SearchScope>('all');
  const search = useFoodSearch(scope);
  const fieldRef = useRef<QueryFieldHandle>(null);
  const picker = useSheet<AmountRequest>();
  const { open: openPicker } = picker;
  const header = useMemo(() => <ScopeSwitch scope={scope} onChange={setScope} />, [scope]);

  const selectQueryText = useCallback(() => fieldRef.current?.selectText(), []);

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
      <QueryField ref={fieldRef} onChangeQuery={search.changeQuery} />
      <ResultList
        emptyState={renderEmptyState()}
        entries={search.entries}
        header={header}
        lastAmounts={search.lastAmounts}
        query={search.answeredQuery}
        onAdded={selectQueryText}
        onEndReached={search.loadNextPage}
        onPickAmount={pickAmount}
      />
      <AmountPicker sheet={picker} onHidden={selectQueryText} />
    </>
  );
}
