import { ScrollScreen } from '../components/Screen';

export function SavedMealEditorScreen() {
  return <ScrollScreen testID="saved-meal-editor-screen" />;
}
