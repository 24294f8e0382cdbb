import { useTranslation } from 'react-i18next';
import { useBackupRestore } from '../../hooks/useBackupRestore';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../Banner';
import { RuledCard } from '../RuledCard';
import { SectionTitle } from '../SectionTitle';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreRow';
import { TaskRow } from './TaskRow';

export function BackupSection() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { restore, runUndo, canUndo, isUndoing } = useBackupRestore();

  function reportUndoFailure(): void {
    showToast({ tone: 'danger', message: t('errors.undoFailed') });
  }

  return (
    <>
      <SectionTitle title={t('backup.title')} />
      <RuledCard>
        <ExportRow />
        <RestoreRow onRestore={restore} />
        {canUndo && (
          <TaskRow
            busyCaption={t('backup.undo.busy')}
            caption={t('backup.undo.caption')}
            icon="undo"
            isBusy={isUndoing}
            title={t('backup.undo.title')}
            onPress={() => runUndo().catch(reportUndoFailure)}
          />
        )}
      </RuledCard>
      <Banner icon="cellphone-lock" message={t('backup.notInDeviceBackup')} />
    </>
  );
}
