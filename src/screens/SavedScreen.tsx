import { ScrollScreen } from '../components/Screen';

export function SavedScreen() {
  return <ScrollScreen testID="saved-screen" />;
}
