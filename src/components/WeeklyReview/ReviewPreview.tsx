import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { useSummaryFormatter } from '../../hooks/useSummaryFormatter';
import { getFreeReviewRange } from '../../rules/review.rule';
import { selectReviewUnlock } from '../../store/preference.slice';
import type { DateRange } from '../../types/date.type';
import { ListRow } from '../ListRow';
import { PlusPreview } from '../PlusPreview';
import { RuledCard } from '../RuledCard';

export function ReviewPreview({ onOpenWeek }: { onOpenWeek: (week: DateRange) => void }) {
  const { t } = useTranslation();
  const { formatWeekRange } = useSummaryFormatter();
  const freeRange = getFreeReviewRange(useAppSelector(selectReviewUnlock));
  return (
    <>
      <PlusPreview
        features={[
          {
            icon: 'target',
            title: t('review.daysAtGoal'),
            caption: t('review.preview.daysAtGoal'),
          },
          {
            icon: 'scale-balance',
            title: t('review.averages'),
            caption: t('review.preview.averages'),
          },
          {
            icon: 'star-outline',
            title: t('review.preview.bestFoodsTitle'),
            caption: t('review.preview.bestFoods'),
          },
        ]}
        message={t('review.preview.message')}
        title={t('review.preview.title')}
      />
      {freeRange && (
        <RuledCard>
          <ListRow
            caption={formatWeekRange(freeRange)}
            icon="gift-outline"
            title={t('review.openFree')}
            onPress={() => onOpenWeek(freeRange)}
          />
        </RuledCard>
      )}
    </>
  );
}
