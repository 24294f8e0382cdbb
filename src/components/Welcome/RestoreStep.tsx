import { useTranslation } from 'react-i18next';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { RestoreRow } from '../Backup/RestoreRow';
import { EmptyState } from '../EmptyState';
import { RuledCard } from '../RuledCard';
import { ScrollScreen } from '../Screen';
import { StepHeader } from './StepHeader';

export function RestoreStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { restore } = useBackupRestore();
  return (
    <ScrollScreen
      header={<StepHeader title={t('backup.title')} onSkip={onFinish} />}
      testID="welcome-restore-screen"
    >
      <EmptyState
        icon="cellphone-arrow-down"
        message={t('welcome.transfer.message', {
          tab: t('common.tabs.settings'),
          action: t('backup.export.title'),
        })}
        title={t('welcome.transfer.title')}
      />
      <RuledCard>
        <RestoreRow onRestore={restore} onRestored={onFinish} />
      </RuledCard>
    </ScrollScreen>
  );
}
