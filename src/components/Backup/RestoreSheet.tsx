import { useState } from 'react';
import { getMinuteOfDay, toDateKey } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SheetState } from '../../hooks/useSheet';
import type { RestoreRequest } from '../../services/backupRestore.service';
import type { Backup, RestoreMode } from '../../types/backup.type';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet, SheetBody } from '../Sheet';
import { BackupSummary } from './BackupSummary';
import { RestoreModeOptions } from './RestoreModeOptions';
import { RestoreProgress } from './RestoreProgress';

/** Merging deletes nothing, so it is selected for each new file. */
const DEFAULT_MODE = 'merge';

export interface RestoreOptions {
  /** Shown in place of the choice between merge and replace. */
  notice?: string;
  onRestore: (request: RestoreRequest) => Promise<unknown>;
  /** Runs after a successful restore, once the sheet has hidden. */
  onRestored?: () => void;
}

interface RestoreSheetProps extends RestoreOptions {
  sheet: SheetState<Backup>;
}

/** Shows what a backup holds, and restores it. It cannot be closed while it restores. */
export function RestoreSheet({ sheet, notice, onRestore, onRestored }: RestoreSheetProps) {
  const { t, formatDate, formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const [mode, setMode] = useState<RestoreMode>(DEFAULT_MODE);
  const [status, setStatus] = useState<'idle' | 'restoring' | 'restored' | 'failed'>('idle');
  const [progress, setProgress] = useState(0);
  const isLocked = status === 'restoring' || status === 'restored';

  async function runRestore(backup: Backup): Promise<void> {
    setProgress(0);
    setStatus('restoring');
    try {
      await onRestore({ backup, mode, onProgress: setProgress });
      setStatus('restored');
      sheet.close();
    } catch {
      setStatus('failed');
    }
  }

  function handleHidden(): void {
    setMode(DEFAULT_MODE);
    setStatus('idle');
    if (status === 'restored') {
      onRestored?.();
    }
  }

  const backup = sheet.value;
  if (!backup) {
    return null;
  }
  const exportedAt = new Date(backup.exportedAt);
  const footer = (
    <>
      {status === 'failed' && <Banner message={t('backup.restore.failed')} tone="danger" />}
      {isLocked ? (
        <RestoreProgress fraction={status === 'restored' ? 1 : progress} />
      ) : (
        <Button
          label={t(mode === 'replace' ? 'backup.restore.confirmReplace' : 'backup.restore.confirm')}
          variant={mode === 'replace' ? 'danger' : 'primary'}
          onPress={() => runRestore(backup)}
        />
      )}
    </>
  );
  return (
    <Sheet
      isVisible={sheet.isVisible}
      subtitle={t('backup.restore.exportedAt', {
        date: formatDate(toDateKey(exportedAt), 'shortWithYear'),
        time: formatTime(getMinuteOfDay(exportedAt)),
      })}
      title={t('backup.restore.sheetTitle')}
      onClose={() => !isLocked && sheet.close()}
      onHidden={handleHidden}
    >
      <SheetBody footer={isLargeText ? undefined : footer}>
        <BackupSummary backup={backup} />
        {notice === undefined ? (
          <RestoreModeOptions isLocked={isLocked} selectedMode={mode} onSelect={setMode} />
        ) : (
          <Banner message={notice} />
        )}
        {/* Large text pushes the modes out of view, so the button scrolls with them. */}
        {isLargeText && footer}
      </SheetBody>
    </Sheet>
  );
}
