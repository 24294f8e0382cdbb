import { useCallback } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../components/Box';
import { DraftBar } from '../components/FoodSearch/DraftBar';
import { SearchResults } from '../components/FoodSearch/SearchResults';
import { SearchHeader } from '../components/FoodSearch/SearchHeader';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { useFormatter } from '../hooks/useFormatter';
import { useQueryField } from '../hooks/useQueryField';
import { useAppSelector } from '../hooks/useStore';
import { EDITOR_SCREENS } from '../navigation/draft.route';
import type { DraftScreenProps } from '../navigation/route.type';
import { selectDraft } from '../store/draft.slice';

export function FoodSearchScreen({ navigation }: DraftScreenProps<'FoodSearch'>) {
  const { t } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const { query, fieldProps, selectText } = useQueryField();
  const draftKind = useAppSelector(state => selectDraft(state).kind);

  const openEditor = useCallback(
    () => navigation.navigate(EDITOR_SCREENS[draftKind], undefined, { pop: true }),
    [draftKind, navigation],
  );

  return (
    <Screen header={<SearchHeader />} testID="food-search-screen">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <Box paddingX="md" paddingY="sm">
          <SearchField autoFocus label={t('search.field')} {...fieldProps} />
        </Box>
        <SearchResults query={query} onAdded={selectText} />
        <DraftBar onOpenItems={openEditor} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
