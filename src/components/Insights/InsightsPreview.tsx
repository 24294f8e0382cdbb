import { useTranslation } from 'react-i18next';
import { PlusPreview } from '../PlusPreview';

export function InsightsPreview() {
  const { t } = useTranslation();
  return (
    <PlusPreview
      features={[
        {
          icon: 'fire',
          title: t('insights.streaks.title'),
          caption: t('insights.streaks.caption'),
        },
        {
          icon: 'chart-bar',
          title: t('insights.trends.title'),
          caption: t('insights.preview.trends'),
        },
        {
          icon: 'star-outline',
          title: t('insights.ranking.title'),
          caption: t('review.preview.bestFoods'),
        },
      ]}
      message={t('insights.preview.message')}
      title={t('insights.preview.title')}
    />
  );
}
