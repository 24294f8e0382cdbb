import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { GoalEditorPage } from '../Goals/GoalEditorPage';
import { Header } from '../Header';

export function GoalStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const skipButton = <Button label={t('welcome.skip')} variant="plain" onPress={onFinish} />;
  return (
    <GoalEditorPage
      header={<Header actions={skipButton} title={t('goals.title')} />}
      onFinish={onFinish}
    />
  );
}
