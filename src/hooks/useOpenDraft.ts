import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { DraftScreenName } from '../navigation/route.type';
import { createMeal } from '../rules/meal.rule';
import { createSavedMeal } from '../rules/savedMeal.rule';
import { openDraft } from '../store/draft.slice';
import type { DateKey } from '../types/date.type';
import type { Draft } from '../types/draft.type';
import type { Meal } from '../types/meal.type';
import type { SavedMeal, SavedMealKind } from '../types/savedMeal.type';
import { usePlatform } from './usePlatform';
import { useAppDispatch } from './useStore';
import { useToast } from './useToast';

/** Returns the functions that start a draft and open its first screen. */
export function useOpenDraft() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { hideToast } = useToast();

  return useMemo(() => {
    function showDraft(draft: Draft, screen: DraftScreenName): void {
      // An Undo from before could change the stored record underneath the draft.
      hideToast();
      dispatch(openDraft(draft));
      navigation.navigate('Draft', { screen });
    }

    return {
      openNewMeal(date: DateKey) {
        const record = createMeal(date, clock.getNow());
        showDraft({ kind: 'meal', record, isNew: true }, 'FoodSearch');
      },
      openMeal(record: Meal) {
        showDraft({ kind: 'meal', record, isNew: false }, 'MealBuilder');
      },
      openNewSavedMeal(kind: SavedMealKind) {
        const record = createSavedMeal(kind, clock.getNow());
        showDraft({ kind: 'savedMeal', record, isNew: true }, 'SavedMealEditor');
      },
      openSavedMeal(record: SavedMeal) {
        showDraft({ kind: 'savedMeal', record, isNew: false }, 'SavedMealEditor');
      },
    };
  }, [clock, dispatch, hideToast, navigation]);
}
