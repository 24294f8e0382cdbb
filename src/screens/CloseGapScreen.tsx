import { ScrollScreen } from '../components/Screen';

export function CloseGapScreen() {
  return <ScrollScreen testID="close-gap-screen" />;
}
