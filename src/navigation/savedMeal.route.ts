import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SavedMealField } from '../types/savedMeal.type';

/** Each Save that an invalid field prevents navigates to the editor with that field. */
export type SavedMealEditorProps = NativeStackScreenProps<
  { SavedMealEditor: { invalidField: SavedMealField } | undefined },
  'SavedMealEditor'
>;
