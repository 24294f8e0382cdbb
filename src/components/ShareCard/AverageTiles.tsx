import { useTranslation } from 'react-i18next';
import type { Goals } from '../../types/goal.type';
import type { DaysSummary } from '../../types/summary.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { TotalTiles } from './TotalTiles';

interface AverageTilesProps {
  summary: DaysSummary;
  goals: Goals | null;
}

export function AverageTiles({ summary, goals }: AverageTilesProps) {
  const { t } = useTranslation();
  const { averages, loggedDayCount, metDayCounts } = summary;
  return (
    <Box gap="xs">
      <AppText color="onPanelMuted" size="caption">
        {t('share.averageOver', { count: loggedDayCount })}
      </AppText>
      <TotalTiles
        goals={goals}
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
