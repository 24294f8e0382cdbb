import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { pickBackupFile } from '../../store/backup.thunk';
import type { Backup, BackupError } from '../../types/backup.type';
import { BackupErrorSheet } from './BackupErrorSheet';
import { RestoreSheet, type RestoreOptions } from './RestoreSheet';
import { TaskRow } from './TaskRow';

/** Opens the system's file picker, and then the sheet for a valid or an invalid file. */
export function RestoreRow(options: RestoreOptions) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const restoreSheet = useSheet<Backup>();
  const errorSheet = useSheet<BackupError>();

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const parsed = await dispatch(pickBackupFile());
    setIsPicking(false);
    if (parsed?.backup) {
      restoreSheet.open(parsed.backup);
    } else if (parsed?.error) {
      errorSheet.open(parsed.error);
    }
  }

  return (
    <>
      <TaskRow
        busyCaption={t('backup.restore.checking')}
        caption={t('backup.restore.caption')}
        icon="tray-arrow-down"
        isBusy={isPicking}
        title={t('backup.restore.title')}
        onPress={pickFile}
      />
      <RestoreSheet sheet={restoreSheet} {...options} />
      <BackupErrorSheet sheet={errorSheet} onPickFile={pickFile} />
    </>
  );
}
