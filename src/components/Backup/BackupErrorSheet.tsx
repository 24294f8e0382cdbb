import { useTranslation } from 'react-i18next';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup.constant';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { SheetState } from '../../hooks/useSheet';
import type { BackupError } from '../../types/backup.type';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet, SheetBody } from '../Sheet';

interface BackupErrorSheetProps {
  sheet: SheetState<BackupError>;
  /** Runs once the sheet has hidden. */
  onPickFile: () => void;
}

export function BackupErrorSheet({ sheet, onPickFile }: BackupErrorSheetProps) {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  if (!sheet.value) {
    return null;
  }
  const { code, path } = sheet.value;

  function pickAnotherFile(): void {
    deferAction(onPickFile);
    sheet.close();
  }

  return (
    <Sheet
      isVisible={sheet.isVisible}
      title={t('backup.invalid.title')}
      onClose={sheet.close}
      onHidden={runDeferredAction}
    >
      <SheetBody
        footer={<Button label={t('backup.invalid.pickAnother')} onPress={pickAnotherFile} />}
      >
        <Banner message={t(`backup.causes.${code}`, { max: MAX_BACKUP_MEGABYTES })} tone="danger" />
        {path !== undefined && (
          <AppText color="muted" size="caption">
            {t('backup.invalid.path', { path })}
          </AppText>
        )}
        <AppText>{t('backup.invalid.unchanged')}</AppText>
      </SheetBody>
    </Sheet>
  );
}
