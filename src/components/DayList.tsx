import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormatter } from '../hooks/useFormatter';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { isDayLogged, roundAgainstGoals } from '../rules/summary.rule';
import type { Day } from '../types/meal.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';
import { NutrientLine } from './NutrientLine';
import { RuledCard } from './RuledCard';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

/** The charts' values as text that scales, with each day's kcal. */
export const DayList = memo(function DayList({ days }: { days: Day[] }) {
  const { t, formatDateTitle } = useFormatter();
  const navigation = useNavigation();
  const dateStyle = useIsLargeText() ? 'medium' : 'long';
  return (
    <>
      <SectionTitle title={t('week.days')} />
      <RuledCard>
        {days.map(day => (
          <Touchable
            key={day.date}
            testID="week-day"
            onPress={() => navigation.navigate('Day', { date: day.date })}
          >
            <Box row gap="sm" paddingX="xs" paddingY="sm">
              <Box fill>
                <AppText weight="semibold">{formatDateTitle(day.date, dateStyle)}</AppText>
                {isDayLogged(day) ? (
                  <NutrientLine isTotal nutrients={roundAgainstGoals(day.totals, day.goals)} />
                ) : (
                  <AppText color="muted" size="caption">
                    {t('week.notLogged')}
                  </AppText>
                )}
              </Box>
              <Icon color="muted" name="chevron-right" />
            </Box>
          </Touchable>
        ))}
      </RuledCard>
    </>
  );
});
