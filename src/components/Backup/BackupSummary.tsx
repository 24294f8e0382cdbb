import { useMemo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { Backup } from '../../types/backup.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Panel } from '../Card';
import { PanelDivider } from '../Divider';

export function BackupSummary({ backup: { records, covers } }: { backup: Backup }) {
  const { t, formatDates, formatNumber } = useFormatter();
  const mealCount = records.meals.length;
  const dates = useMemo(() => records.meals.map(meal => meal.date).sort(), [records]);
  const [start, end] = [dates[0], dates.at(-1)];
  const counts = [
    ['savedMeals', records.savedMeals.length],
    ['labelFoods', records.labelFoods.length],
    ['goalHistory', records.goalHistory.length],
    ['folders', records.folders.length],
    ['covers', covers.length],
  ] as const;
  const nonzeroCounts = counts.filter(([, count]) => count > 0);

  return (
    <Panel gap="xs" testID="backup-summary">
      <Box accessible>
        <AppText color="onPanel" size="heading">
          {t('backup.mealCount', { count: mealCount, formattedCount: formatNumber(mealCount) })}
        </AppText>
        {start !== undefined && end !== undefined && (
          <AppText color="onPanelMuted" size="caption">
            {formatDates({ start, end })}
          </AppText>
        )}
      </Box>
      {nonzeroCounts.length > 0 && <PanelDivider />}
      {nonzeroCounts.map(([kind, count]) => (
        <Box key={kind} accessible row gap="sm" justify="space-between">
          <AppText color="onPanelMuted">{t(`backup.counts.${kind}`)}</AppText>
          <AppText color="onPanel" style={{ flexShrink: 0 }} weight="bold">
            {formatNumber(count)}
          </AppText>
        </Box>
      ))}
    </Panel>
  );
}
