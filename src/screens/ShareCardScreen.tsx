import { ScrollScreen } from '../components/Screen';

export function ShareCardScreen() {
  return <ScrollScreen testID="share-card-screen" />;
}
