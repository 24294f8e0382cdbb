import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useCurrentGoals } from '../../hooks/useCurrentGoals';
import { useGoalEditor } from '../../hooks/useGoalEditor';
import type { Goals } from '../../types/goal.type';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormScreen } from '../FormScreen';
import { LeaveGuard } from '../LeaveGuard';
import { QueryFallback } from '../QueryFallback';
import { GoalCard } from './GoalCard';
import { IconNote } from './IconNote';
import { SuggestSheet } from './SuggestSheet';

interface GoalEditorPageProps {
  header: ReactNode;
  /** Once true, the page closes. */
  isFinished?: boolean;
  /** Runs after Save succeeds. */
  onFinish: () => void;
}

/** The page of the Goals screen and of the welcome's goal step. */
export function GoalEditorPage(props: GoalEditorPageProps) {
  const query = useCurrentGoals();
  return query.goals === undefined ? (
    <FormScreen header={props.header} testID="goals-screen">
      <QueryFallback query={query} />
    </FormScreen>
  ) : (
    <LoadedPage {...props} goals={query.goals} />
  );
}

function LoadedPage({
  goals,
  header,
  isFinished = false,
  onFinish,
}: GoalEditorPageProps & { goals: Goals | null }) {
  const { t } = useTranslation();
  const editor = useGoalEditor(goals, onFinish);
  const { failureMessage } = editor;
  return (
    <FormScreen
      footer={
        <>
          {failureMessage !== undefined && <Banner message={failureMessage} tone="danger" />}
          {editor.isSaved ? (
            <Button label={t('common.done')} onPress={onFinish} />
          ) : (
            <Button
              isBusy={editor.isSaving}
              label={t('common.save')}
              onPress={editor.submitGoals}
            />
          )}
        </>
      }
      header={header}
      testID="goals-screen"
    >
      <Banner message={t('goals.introduction')} />
      {GOAL_NUTRIENTS.map(nutrient => (
        <GoalCard key={nutrient} editor={editor} nutrient={nutrient} />
      ))}
      <IconNote icon="calendar-check-outline" message={t('goals.changeNote')} />
      <SuggestSheet sheet={editor.suggestSheet} onApply={editor.applySuggestion} />
      <LeaveGuard hasUnsavedChanges={editor.hasUnsavedChanges} isFinished={isFinished} />
    </FormScreen>
  );
}
