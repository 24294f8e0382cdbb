import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';

interface DiaryRecoveryScreenProps {
  /** Opens the diary again. Rejects if it still does not open. */
  onRetry: () => Promise<unknown>;
}

export function DiaryRecoveryScreen({ onRetry }: DiaryRecoveryScreenProps) {
  return (
    <ScrollScreen testID="diary-recovery-screen">
      <QueryFallback query={{ isError: true, refetch: onRetry }} />
    </ScrollScreen>
  );
}
