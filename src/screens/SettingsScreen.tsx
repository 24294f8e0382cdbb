import { ScrollScreen } from '../components/Screen';

export function SettingsScreen() {
  return <ScrollScreen testID="settings-screen" />;
}
