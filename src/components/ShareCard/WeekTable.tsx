import { StyleSheet } from 'react-native';
import { GOAL_NUTRIENTS, NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { isDayAtGoal, isDayLogged } from '../../rules/summary.rule';
import type { Day } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { GoalCheck } from './GoalCheck';

/** Each day's totals. The `tab` size scales little, which keeps four columns on a phone. */
export function WeekTable({ days }: { days: Day[] }) {
  const { t, formatDateTitle } = useFormatter();
  return (
    <Box gap="xs">
      <Box row justify="flex-end">
        {NUTRIENTS.map(nutrient => (
          <AppText
            key={nutrient}
            align="right"
            color={`${nutrient}OnPanel`}
            size="tab"
            style={[styles[nutrient], styles.columnTitle]}
            weight="bold"
          >
            {t(`nutrients.${nutrient}.name`)}
          </AppText>
        ))}
      </Box>
      {days.map(day => (
        <Box key={day.date} accessible row justify="space-between">
          <AppText color="onPanel" size="tab" style={styles.weekday} weight="semibold">
            {formatDateTitle(day.date, 'weekday')}
          </AppText>
          {isDayLogged(day) ? (
            <DayCells day={day} />
          ) : (
            <AppText color="onPanelMuted" size="tab">
              {t('share.notLogged')}
            </AppText>
          )}
        </Box>
      ))}
    </Box>
  );
}

function DayCells({ day }: { day: Day }) {
  const { formatFigure, formatGrams } = useFormatter();
  return (
    <>
      {GOAL_NUTRIENTS.map(nutrient => (
        <Box key={nutrient} row gap="xs" justify="flex-end" style={styles[nutrient]}>
          {isDayAtGoal(day, nutrient) && <GoalCheck nutrient={nutrient} size={14} />}
          <AppText color="onPanel" size="tab">
            {formatGrams(day.totals, nutrient, { goal: day.goals?.[nutrient] })}
          </AppText>
        </Box>
      ))}
      <AppText align="right" color="onPanelMuted" size="tab" style={styles.kcal}>
        {formatFigure(day.totals, 'kcal')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  protein: { minWidth: '28%' },
  fiber: { minWidth: '34%' },
  kcal: { minWidth: '22%' },
  columnTitle: { paddingLeft: SPACING.xs },
});
