import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Header } from '../Header';

export function StepHeader({ title, onSkip }: { title: string; onSkip: () => void }) {
  const { t } = useTranslation();
  const skipButton = <Button label={t('welcome.skip')} variant="plain" onPress={onSkip} />;
  return <Header actions={skipButton} title={title} />;
}
