import { useCallback } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftBar } from '../components/FoodSearch/DraftBar';
import { SearchBody } from '../components/FoodSearch/SearchBody';
import { SearchHeader } from '../components/FoodSearch/SearchHeader';
import { Screen } from '../components/Screen';
import { useAppSelector } from '../hooks/useStore';
import { EDITOR_SCREENS } from '../navigation/draft.route';
import type { DraftScreenProps } from '../navigation/route.type';
import { selectDraft } from '../store/draft.slice';

export function FoodSearchScreen({ navigation }: DraftScreenProps<'FoodSearch'>) {
  const { bottom } = useSafeAreaInsets();
  const draftKind = useAppSelector(state => selectDraft(state).kind);

  const openEditor = useCallback(
    () => navigation.navigate(EDITOR_SCREENS[draftKind], undefined, { pop: true }),
    [draftKind, navigation],
  );

  return (
    <Screen header={<SearchHeader />} testID="food-search-screen">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <SearchBody />
        <DraftBar onOpenItems={openEditor} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
