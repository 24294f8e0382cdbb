import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { EMPTY_SAVED_FILTER } from '../../constants/savedMeal.constant';
import type { IconName } from '../../types/icon.type';
import type { SavedFilter, SavedSection } from '../../types/savedMeal.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryFallback, type QueryStatus } from '../QueryFallback';
import { SearchField } from '../SearchField';

/** Lets the last card's buttons scroll clear of the toast. */
const TOAST_CLEARANCE = 112;

const SECTION_ICONS: Record<SavedSection, IconName> = {
  favorite: 'bookmark-outline',
  batch: 'pot-steam-outline',
  label: 'tag-outline',
};

export interface SavedListControls {
  filter: SavedFilter;
  onFilterChange: (filter: SavedFilter) => void;
  onCreate: () => void;
}

interface SavedListProps<Item> extends SavedListControls {
  section: SavedSection;
  /** The reads that the cards need. No card shows until all have succeeded. */
  queries: (QueryStatus & { data?: unknown })[];
  /** The number of records before filtering. */
  totalCount: number;
  matches: Item[];
  renderCard: (item: Item) => ReactElement;
  /** A control beside the filter field. */
  filterAccessory?: ReactNode;
  filterChips?: ReactNode;
}

/** The cards of one section under its filter, or its loading, error or empty state. */
export function SavedList<Item extends { id: string }>(props: SavedListProps<Item>) {
  const { section, queries, totalCount, matches, filter, renderCard, onFilterChange } = props;
  const { t } = useTranslation();
  const blockingQuery =
    queries.find(query => query.isError) ?? queries.find(query => query.data === undefined);

  function renderEmptyState(): ReactElement {
    if (blockingQuery) {
      return <QueryFallback query={blockingQuery} />;
    }
    return totalCount > 0 ? (
      <EmptyState icon="magnify" title={t('saved.filter.noMatch')}>
        <Button
          label={t('saved.filter.showAll')}
          variant="tinted"
          onPress={() => onFilterChange(EMPTY_SAVED_FILTER)}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={SECTION_ICONS[section]}
        message={t(`saved.sections.${section}.emptyMessage`)}
        title={t(`saved.sections.${section}.emptyTitle`)}
      >
        <Button
          icon="plus"
          label={t(`saved.sections.${section}.createFirst`)}
          onPress={props.onCreate}
        />
      </EmptyState>
    );
  }

  const header = (
    <Box gap="sm" style={styles.cell}>
      <Box row gap="sm">
        <Box fill>
          <SearchField
            hasText={filter.query !== ''}
            label={t('saved.filter.field')}
            value={filter.query}
            onChangeText={query => onFilterChange({ ...filter, query })}
            onClear={() => onFilterChange({ ...filter, query: '' })}
          />
        </Box>
        {props.filterAccessory}
      </Box>
      {props.filterChips}
    </Box>
  );
  return (
    <FlatList
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={totalCount > 0 ? header : undefined}
      contentContainerStyle={styles.content}
      data={blockingQuery ? [] : matches}
      initialNumToRender={3}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={4}
      renderItem={({ item }) => <Box style={styles.cell}>{renderCard(item)}</Box>}
      windowSize={3}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: TOAST_CLEARANCE },
  cell: { paddingBottom: SPACING.sm },
});
