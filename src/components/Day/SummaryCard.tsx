import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/environment.slice';
import type { Day } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Panel } from '../Card';
import { PanelDivider } from '../Divider';
import { UnknownMarker } from '../UnknownMarker';
import { GoalRings } from './GoalRings';

export const SummaryCard = memo(function SummaryCard({
  day: { date, meals, totals, goals },
}: {
  day: Day;
}) {
  const { formatKcal, formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const hasMeals = meals.length > 0;
  const isToday = date === today;

  return (
    <Panel gap="sm" paddingY="sm" testID="day-summary">
      <Box row wrap gap="xs" justify="space-between">
        <AppText color="onPanel" size="subheading">
          {formatRelativeDate(date, today)}
        </AppText>
        <GoalsButton hasGoals={goals !== null} />
      </Box>
      <GoalRings goals={goals} totals={totals} />
      <UnknownMarker isOnPanel nutrients={totals} />
      {(hasMeals || isToday) && <PanelDivider />}
      <Box
        row
        wrap
        gap="xs"
        justify={hasMeals ? 'space-between' : 'center'}
        paddingY={hasMeals && !isToday ? 'xs' : 'xxs'}
      >
        {hasMeals && (
          <AppText color="kcalOnPanel" weight="semibold">
            {formatKcal(totals)}
          </AppText>
        )}
        {isToday && <CloseGapButton />}
      </Box>
    </Panel>
  );
});

const GoalsButton = memo(function GoalsButton({ hasGoals }: { hasGoals: boolean }) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Button
      isRound
      icon="target"
      label={hasGoals ? t('today.goals') : t('today.setGoals')}
      variant={hasGoals ? 'panelOutlined' : 'panelAction'}
      onPress={() => navigation.navigate('Goals')}
    />
  );
});

const CloseGapButton = memo(function CloseGapButton() {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const requirePlus = usePlusGate();
  return (
    <Button
      isRound
      icon="auto-fix"
      label={t('today.closeGap')}
      variant="panelTinted"
      onPress={() => requirePlus(() => navigation.navigate('CloseGap'))}
    />
  );
});
