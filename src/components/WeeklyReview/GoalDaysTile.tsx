import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { isExact } from '../../rules/nutrient.rule';
import { isDayAtGoal, isDayLogged } from '../../rules/summary.rule';
import type { Day } from '../../types/meal.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import type { Week } from '../../types/week.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { PanelTile } from '../Card';
import { Icon } from '../Icon';

function DayMarker({ day, nutrient }: { day: Day; nutrient: GoalNutrient }) {
  if (!isDayLogged(day)) {
    return <Icon color="onPanelMuted" name="minus" />;
  }
  if (isDayAtGoal(day, nutrient)) {
    return <Icon color={`${nutrient}OnPanel`} name="check-circle" />;
  }
  const name = isExact(day.totals, nutrient) ? 'circle-outline' : 'help-circle-outline';
  return <Icon color="onPanelMuted" name={name} />;
}

export function GoalDaysTile({ week, nutrient }: { week: Week; nutrient: GoalNutrient }) {
  const { t, formatDate } = useFormatter();
  const { loggedDayCount, metDayCounts } = week.summary;
  const name = t(`nutrients.${nutrient}.name`);
  const countText = t('review.metDays', { met: metDayCounts[nutrient], count: loggedDayCount });
  const metDates = week.days
    .filter(day => isDayAtGoal(day, nutrient))
    .map(day => formatDate(day.date, 'long'));

  return (
    <PanelTile
      accessible
      aria-label={[`${name}, ${countText}`, ...metDates].join('; ')}
      gap="xs"
      padding="sm"
      role="img"
    >
      <Box row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
        <AppText color={`${nutrient}OnPanel`} weight="bold">
          {name}
        </AppText>
        <AppText color="onPanel" weight="semibold">
          {countText}
        </AppText>
      </Box>
      <Box row justify="space-between">
        {week.days.map(day => (
          <Box key={day.date} align="center">
            <DayMarker day={day} nutrient={nutrient} />
            <AppText color="onPanelMuted" size="tab">
              {formatDate(day.date, 'weekdayInitial')}
            </AppText>
          </Box>
        ))}
      </Box>
    </PanelTile>
  );
}
