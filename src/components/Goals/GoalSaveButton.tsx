import { useTranslation } from 'react-i18next';
import type { GoalEditor } from '../../hooks/useGoalEditor';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function GoalSaveButton({ editor }: { editor: GoalEditor }) {
  const { t } = useTranslation();
  const { failureMessage, isSaving, submitGoals } = editor;
  return (
    <>
      {failureMessage !== undefined && <Banner message={failureMessage} tone="danger" />}
      <Button isBusy={isSaving} label={t('common.save')} onPress={submitGoals} />
    </>
  );
}
