import { useTranslation } from 'react-i18next';
import { roundAgainstGoals } from '../../rules/summary.rule';
import type { DaysSummary } from '../../types/summary.type';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { NutrientTiles } from '../NutrientTiles';
import { SectionTitle } from '../SectionTitle';

export function AveragesSection({ summary }: { summary: DaysSummary }) {
  const { t } = useTranslation();
  const { averages, averageGoals, dayCount, loggedDayCount, incompleteDayCount } = summary;
  return (
    <>
      <SectionTitle title={t('review.averages')} />
      <Card gap="sm" padding="sm" testID="review-averages">
        <AppText color="muted" size="caption">
          {t('week.averageBasis', { logged: loggedDayCount, total: dayCount })}
        </AppText>
        <NutrientTiles nutrients={roundAgainstGoals(averages, averageGoals)} />
        {incompleteDayCount > 0 && (
          <Banner message={t('review.incompleteDays', { count: incompleteDayCount })} />
        )}
      </Card>
    </>
  );
}
