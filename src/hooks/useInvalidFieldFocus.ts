import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { DraftScreenProps } from '../navigation/route.type';
import type { SavedMealField } from '../types/savedMeal.type';

/** React Native ignores `focus` on the input it last focused, even if the keyboard is closed. */
function refocusInput(input: TextInput | null): void {
  input?.blur();
  input?.focus();
}

/** Focuses the input that has `inputRef` each time `field` prevents a Save. */
export function useInvalidFieldFocus(field: SavedMealField) {
  const navigation = useNavigation<DraftScreenProps<'SavedMealEditor'>['navigation']>();
  const { params } = useRoute<DraftScreenProps<'SavedMealEditor'>['route']>();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (params?.invalidField !== field) {
      return;
    }
    refocusInput(inputRef.current);
    // After a Save on Food Search, the native input may be detached until the transition ends.
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (!data.closing) {
        refocusInput(inputRef.current);
      }
    });
    return unsubscribe;
  }, [field, navigation, params]);

  return { inputRef, wasSaveAttempted: params?.invalidField !== undefined };
}
