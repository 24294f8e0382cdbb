import { useTranslation } from 'react-i18next';
import type { DaysSummary } from '../types/summary.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { TotalTiles } from './TotalTiles';

export function AverageTiles({ summary }: { summary: DaysSummary }) {
  const { t } = useTranslation();
  const { averages, averageGoals, loggedDayCount, metDayCounts } = summary;
  return (
    <Box gap="xs">
      <AppText color="onPanelMuted" size="caption">
        {t('share.averageOver', { count: loggedDayCount })}
      </AppText>
      <TotalTiles
        goals={averageGoals}
        renderGoalDetail={nutrient => (
          <AppText color="onPanelMuted" size="caption">
            {t('share.goalMetOn', { part: metDayCounts[nutrient], count: loggedDayCount })}
          </AppText>
        )}
        totals={averages}
      />
    </Box>
  );
}
