import { ScrollScreen } from '../components/Screen';

export function GoalsScreen() {
  return <ScrollScreen testID="goals-screen" />;
}
