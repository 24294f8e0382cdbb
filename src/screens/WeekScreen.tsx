import { ScrollScreen } from '../components/Screen';

export function WeekScreen() {
  return <ScrollScreen testID="week-screen" />;
}
