import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Formatter } from '../../helpers/format.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { ValueAxis } from '../../rules/barChart.rule';
import { isLowerBound } from '../../rules/nutrient.rule';
import { isDayAtGoal, isDayLogged } from '../../rules/summary.rule';
import { selectToday } from '../../store/environment.slice';
import type { Day } from '../../types/meal.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Touchable } from '../Touchable';
import { DayBar, DayGap, MARKER_HEIGHT } from './DayBar';

interface DayColumnProps {
  day: Day;
  nutrient: GoalNutrient;
  plot: ValueAxis;
}

function describeTotal(formatter: Formatter, day: Day, nutrient: GoalNutrient): string {
  const { t, formatGrams, formatGramCount } = formatter;
  const goal = day.goals?.[nutrient];
  const totalParts = [
    t(`nutrients.${nutrient}.name`),
    formatGrams(day.totals, nutrient, { goal }),
    goal && t('nutrients.ofGoal', { goal: formatGramCount(goal) }),
  ];
  return compact([
    compact(totalParts).join(' '),
    isDayAtGoal(day, nutrient) && t('nutrients.goalReached'),
    isLowerBound(day.totals, nutrient) && t('nutrients.includesUnknown'),
  ]).join(', ');
}

/** A day's bar over its weekday. It opens the day, and takes its name from the picture in it. */
export const DayColumn = memo(function DayColumn({ day, nutrient, plot }: DayColumnProps) {
  const formatter = useFormatter();
  const { t, formatDateTitle } = formatter;
  const navigation = useNavigation();
  const isToday = useAppSelector(selectToday) === day.date;
  const isLogged = isDayLogged(day);
  const description = isLogged ? describeTotal(formatter, day, nutrient) : t('week.notLogged');

  return (
    <Touchable style={styles.column} onPress={() => navigation.navigate('Day', { date: day.date })}>
      <Box aria-label={`${formatDateTitle(day.date, 'long')}, ${description}`} gap="xs" role="img">
        <Box align="center" justify="flex-end" style={{ height: MARKER_HEIGHT + plot.height }}>
          {isLogged ? <DayBar day={day} nutrient={nutrient} plot={plot} /> : <DayGap />}
        </Box>
        <AppText
          align="center"
          color={isToday ? 'text' : 'muted'}
          size="tab"
          weight={isToday ? 'bold' : 'regular'}
        >
          {formatDateTitle(day.date, 'weekday').slice(0, 3).replace('.', '')}
        </AppText>
      </Box>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Seven columns share the card's width. The day list has full-width targets for each day.
  column: { flex: 1, minWidth: 0 },
});
