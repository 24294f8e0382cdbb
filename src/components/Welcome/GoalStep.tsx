import { useTranslation } from 'react-i18next';
import { GoalEditorPage } from '../Goals/GoalEditorPage';
import { StepHeader } from './StepHeader';

export function GoalStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  return (
    <GoalEditorPage
      header={<StepHeader title={t('goals.title')} onSkip={onFinish} />}
      onFinish={onFinish}
    />
  );
}
