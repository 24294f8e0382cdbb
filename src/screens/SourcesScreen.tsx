import { ScrollScreen } from '../components/Screen';

export function SourcesScreen() {
  return <ScrollScreen testID="sources-screen" />;
}
