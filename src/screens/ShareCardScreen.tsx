import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { ShareButton } from '../components/ShareButton';
import { CaptureArea } from '../components/ShareCard/CaptureArea';
import { ShareCard } from '../components/ShareCard/ShareCard';
import { usePlatform } from '../hooks/usePlatform';
import type { RootParams, RootScreenProps } from '../navigation/route.type';
import { isDayLogged } from '../rules/summary.rule';
import { useGetDaysQuery } from '../store/diary.api';
import type { DateRange } from '../types/date.type';

function getSubjectRange(subject: RootParams['ShareCard']): DateRange {
  if (subject.kind === 'week') {
    return subject.week;
  }
  const date = subject.kind === 'meal' ? subject.meal.date : subject.date;
  return { start: date, end: date };
}

export function ShareCardScreen({ route: { params: subject } }: RootScreenProps<'ShareCard'>) {
  const { t } = useTranslation();
  const { images } = usePlatform();
  const cardRef = useRef<View>(null);
  const range = getSubjectRange(subject);
  const isMeal = subject.kind === 'meal';
  const daysQuery = useGetDaysQuery(range, { skip: isMeal });
  const days = isMeal ? [] : daysQuery.currentData;
  const hasItems = isMeal ? subject.meal.items.length > 0 : days?.some(isDayLogged);

  return (
    <ScrollScreen
      footer={
        <ShareButton
          busyLabel={t('share.creating')}
          createFile={() => images.captureImage(cardRef, `lupini-${subject.kind}-${range.start}`)}
          disabled={!hasItems}
          failureMessage={t('share.failed')}
          label={t('share.shareImage')}
        />
      }
      header={<Header title={t(`share.titles.${subject.kind}`)} />}
      testID="share-card-screen"
    >
      {!days && <QueryFallback query={daysQuery} />}
      {days && !hasItems && (
        <EmptyState
          icon="silverware-variant"
          message={t('share.empty.message')}
          title={t('share.empty.title')}
        />
      )}
      {days && hasItems && (
        <CaptureArea ref={cardRef}>
          <ShareCard days={days} subject={subject} />
        </CaptureArea>
      )}
    </ScrollScreen>
  );
}
