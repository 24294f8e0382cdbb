import { ScrollScreen } from '../components/Screen';

export function ReportScreen() {
  return <ScrollScreen testID="report-screen" />;
}
