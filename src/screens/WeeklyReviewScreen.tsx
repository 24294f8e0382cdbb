import { ScrollScreen } from '../components/Screen';

export function WeeklyReviewScreen() {
  return <ScrollScreen testID="weekly-review-screen" />;
}
