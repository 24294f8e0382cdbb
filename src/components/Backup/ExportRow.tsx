import { MAX_BACKUP_MEGABYTES } from '../../constants/backup.constant';
import { toDateKey } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { useExportBackupMutation } from '../../store/backup.api';
import { selectSettings } from '../../store/preference.slice';
import { saveSettings } from '../../store/preference.thunk';
import { TaskRow } from './TaskRow';

export function ExportRow() {
  const { t, formatDate } = useFormatter();
  const { clock } = usePlatform();
  const { showToast } = useToast();
  const { reportWrite } = useWriteFeedback();
  const dispatch = useAppDispatch();
  const lastExportedAt = useAppSelector(state => selectSettings(state).lastExportedAt);
  const [exportBackup, { isLoading }] = useExportBackupMutation();

  async function runExport(): Promise<void> {
    const { data: outcome, error } = await exportBackup();
    if (error) {
      showToast({ tone: 'danger', message: t('backup.export.failed') });
    } else if (outcome === 'tooLarge') {
      const message = t('backup.export.tooLarge', { max: MAX_BACKUP_MEGABYTES });
      showToast({ tone: 'danger', message });
    } else if (outcome === 'shared') {
      const write = dispatch(saveSettings({ lastExportedAt: clock.getNow().toISOString() }));
      await reportWrite(write, () => ({ message: t('backup.export.shared') }));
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
    <TaskRow
      busyCaption={t('backup.export.busy')}
      caption={formatLastExport()}
      icon="tray-arrow-up"
      isBusy={isLoading}
      title={t('backup.export.title')}
      onPress={runExport}
    />
  );
}
