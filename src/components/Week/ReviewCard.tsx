import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useReviewAccess } from '../../hooks/useReviewAccess';
import { ELIGIBLE_DAY_COUNT } from '../../rules/review.rule';
import { useGetWeekQuery } from '../../store/week.api';
import type { DateRange } from '../../types/date.type';
import type { DaysSummary } from '../../types/summary.type';
import type { ReviewAccess } from '../../types/week.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Panel } from '../Card';
import { Icon, IconDisc } from '../Icon';
import { PlusBadge } from '../PlusBadge';
import { Touchable } from '../Touchable';

function getCaption(t: TFunction, { status }: ReviewAccess, summary?: DaysSummary): string {
  if (!summary || status === 'locked') {
    return t('review.contents');
  }
  const { averageGoals, loggedDayCount, metDayCounts } = summary;
  if (status === 'pending') {
    return t('week.daysLogged', { count: loggedDayCount, total: ELIGIBLE_DAY_COUNT });
  }
  return averageGoals.protein === undefined
    ? t('review.contents')
    : t('review.bothGoalsMet', { met: metDayCounts.both, count: loggedDayCount });
}

export const ReviewCard = memo(function ReviewCard({ week }: { week: DateRange }) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const access = useReviewAccess(week);
  const summary = useGetWeekQuery(access.range).data?.summary;

  return (
    <Touchable onPress={() => navigation.navigate('WeeklyReview', { week })}>
      <Panel row gap="sm">
        {!isLargeText && <IconDisc icon="text-box-check-outline" size={48} />}
        <Box fill>
          <Box row wrap gap="xs">
            <AppText color="onPanel" size="subheading">
              {t('review.title')}
            </AppText>
            {access.status === 'locked' && <PlusBadge />}
          </Box>
          <AppText color="onPanelMuted" size="caption">
            {getCaption(t, access, summary)}
          </AppText>
        </Box>
        {!isLargeText && <Icon color="onPanel" name="chevron-right" />}
      </Panel>
    </Touchable>
  );
});
