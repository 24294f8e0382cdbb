import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup.constant';
import { toDateKey } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { shareBackup } from '../../store/backup.thunk';
import { selectSettings } from '../../store/preference.slice';
import { ExportQuestionSheet } from './ExportQuestionSheet';
import { TaskRow } from './TaskRow';

export function ExportRow() {
  const { t, formatDate } = useFormatter();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const lastExportedAt = useAppSelector(state => selectSettings(state).lastExportedAt);
  const [isExporting, setIsExporting] = useState(false);
  const questionSheet = useSheet();

  async function runExport(): Promise<void> {
    setIsExporting(true);
    const [error, outcome] = await attemptAsync(() => dispatch(shareBackup()));
    setIsExporting(false);
    if (error) {
      showToast({ tone: 'danger', message: t('backup.export.failed') });
    } else if (outcome === 'tooLarge') {
      const message = t('backup.export.tooLarge', { max: MAX_BACKUP_MEGABYTES });
      showToast({ tone: 'danger', message });
    } else if (outcome === 'shared') {
      showToast({ message: t('backup.export.shared') });
    } else if (outcome === 'unconfirmed') {
      questionSheet.open();
    }
  }

  function formatLastExport(): string {
    if (lastExportedAt === null) {
      return t('backup.export.never');
    }
    const date = formatDate(toDateKey(new Date(lastExportedAt)), 'shortWithYear');
    return t('backup.export.last', { date });
  }

  return (
    <>
      <TaskRow
        busyCaption={t('backup.export.busy')}
        caption={formatLastExport()}
        icon="tray-arrow-up"
        isBusy={isExporting}
        title={t('backup.export.title')}
        onPress={runExport}
      />
      <ExportQuestionSheet sheet={questionSheet} />
    </>
  );
}
