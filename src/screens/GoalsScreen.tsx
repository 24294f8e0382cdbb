import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { GoalFields } from '../components/Goals/GoalFields';
import { GoalSaveButton } from '../components/Goals/GoalSaveButton';
import { Header } from '../components/Header';
import { LeaveGuard } from '../components/LeaveGuard';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { useCurrentGoals } from '../hooks/useCurrentGoals';
import { useGoalEditor } from '../hooks/useGoalEditor';
import type { Goals } from '../types/goal.type';

export function GoalsScreen() {
  const { t } = useTranslation();
  const query = useCurrentGoals();
  return query.goals === undefined ? (
    <ScrollScreen header={<Header title={t('goals.title')} />} testID="goals-screen">
      <QueryFallback query={query} />
    </ScrollScreen>
  ) : (
    <LoadedGoalsScreen goals={query.goals} />
  );
}

function LoadedGoalsScreen({ goals }: { goals: Goals | null }) {
  const { t } = useTranslation();
  const [isFinished, setIsFinished] = useState(false);
  const editor = useGoalEditor(goals, () => setIsFinished(true));
  return (
    <ScrollScreen
      footer={<GoalSaveButton editor={editor} />}
      header={<Header title={t('goals.title')} />}
      testID="goals-screen"
    >
      <GoalFields editor={editor} />
      <Banner message={goals ? t('goals.changeNote') : t('goals.introduction')} />
      <LeaveGuard hasUnsavedChanges={editor.hasUnsavedChanges} isFinished={isFinished} />
    </ScrollScreen>
  );
}
