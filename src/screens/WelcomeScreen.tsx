import { ScrollScreen } from '../components/Screen';

export function WelcomeScreen() {
  return <ScrollScreen testID="welcome-screen" />;
}
