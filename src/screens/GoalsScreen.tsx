import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalEditorPage } from '../components/Goals/GoalEditorPage';
import { Header } from '../components/Header';

export function GoalsScreen() {
  const { t } = useTranslation();
  const [isFinished, setIsFinished] = useState(false);
  return (
    <GoalEditorPage
      header={<Header title={t('goals.title')} />}
      isFinished={isFinished}
      onFinish={() => setIsFinished(true)}
    />
  );
}
