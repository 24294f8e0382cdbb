import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useFormatter } from '../../hooks/useFormatter';
import type { Week } from '../../types/week.type';
import { AppText } from '../AppText';
import { Panel } from '../Card';
import { PanelDivider } from '../Divider';
import { SetGoalsPrompt } from '../SetGoalsPrompt';
import { GoalDaysTile } from './GoalDaysTile';

export function GoalDaysPanel({ week }: { week: Week }) {
  const { t } = useFormatter();
  const { loggedDayCount, metDayCounts } = week.summary;
  const hasGoals = week.days.some(day => day.goals !== null);

  return (
    <Panel gap="sm" testID="days-at-goal">
      <AppText color="onPanel" role="heading" size="subheading">
        {t('review.daysAtGoal')}
      </AppText>
      {hasGoals ? (
        <>
          {GOAL_NUTRIENTS.map(nutrient => (
            <GoalDaysTile key={nutrient} nutrient={nutrient} week={week} />
          ))}
          <PanelDivider />
          <AppText color="onPanel">
            {t('review.bothGoalsMet', { met: metDayCounts.both, count: loggedDayCount })}
          </AppText>
        </>
      ) : (
        <SetGoalsPrompt />
      )}
    </Panel>
  );
}
