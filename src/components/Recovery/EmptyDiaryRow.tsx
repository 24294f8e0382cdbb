import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { useArchiveUnreadableDiaryMutation } from '../../store/backup.api';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';

export function EmptyDiaryRow({ onArchived }: { onArchived: () => void }) {
  const { t } = useTranslation();
  const { reportWrite } = useWriteFeedback();
  const [archiveUnreadableDiary] = useArchiveUnreadableDiaryMutation();
  const dialog = useSheet();

  async function startEmptyDiary(): Promise<void> {
    if (await reportWrite(archiveUnreadableDiary().unwrap())) {
      onArchived();
    }
  }

  return (
    <>
      <ListRow
        caption={t('recovery.empty.caption')}
        icon="book-plus-outline"
        title={t('recovery.empty.title')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        confirmLabel={t('recovery.empty.confirm')}
        isVisible={dialog.isVisible}
        message={t('recovery.empty.message')}
        title={t('recovery.empty.question')}
        onClose={dialog.close}
        onConfirm={startEmptyDiary}
      />
    </>
  );
}
