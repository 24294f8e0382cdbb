import { Header } from '../components/Header';
import { ScrollScreen } from '../components/Screen';
import { ReviewContent } from '../components/WeeklyReview/ReviewContent';
import { ReviewPreview } from '../components/WeeklyReview/ReviewPreview';
import { useFormatter } from '../hooks/useFormatter';
import { useReviewAccess } from '../hooks/useReviewAccess';
import { useSummaryFormatter } from '../hooks/useSummaryFormatter';
import type { RootScreenProps } from '../navigation/route.type';

export function WeeklyReviewScreen({ navigation, route }: RootScreenProps<'WeeklyReview'>) {
  const { t } = useFormatter();
  const { formatWeekRange } = useSummaryFormatter();
  const access = useReviewAccess(route.params.week);
  return (
    <ScrollScreen
      // A review that replaces the preview starts at the top.
      key={access.status}
      header={<Header subtitle={formatWeekRange(access.range)} title={t('review.title')} />}
      testID="weekly-review-screen"
    >
      {access.status === 'locked' ? (
        <ReviewPreview onOpenWeek={week => navigation.setParams({ week })} />
      ) : (
        <ReviewContent access={access} />
      )}
    </ScrollScreen>
  );
}
