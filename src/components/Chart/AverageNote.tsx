import { useFormatter } from '../../hooks/useFormatter';
import type { DaysSummary } from '../../types/summary.type';
import { AppText } from '../AppText';

/** States which days the charts' averages cover, with the average kcal. */
export function AverageNote({ summary }: { summary: DaysSummary }) {
  const { t, formatKcal } = useFormatter();
  const { averages, dayCount, loggedDayCount } = summary;
  return (
    <AppText align="center" color="muted" size="caption">
      {`${t('week.averageBasis', { logged: loggedDayCount, total: dayCount })} · `}
      <AppText color="kcal" size="caption">
        {formatKcal(averages)}
      </AppText>
    </AppText>
  );
}
