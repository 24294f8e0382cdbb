import { useTranslation } from 'react-i18next';
import type { SheetState } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { recordExport } from '../../store/backup.thunk';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, SheetBody } from '../Sheet';

/** Asks for the outcome of a share that the system did not report. */
export function ExportQuestionSheet({ sheet }: { sheet: SheetState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function confirmExport(): void {
    dispatch(recordExport());
    sheet.close();
  }

  const footer = (
    <>
      <Button label={t('backup.question.confirm')} onPress={confirmExport} />
      <Button label={t('backup.question.deny')} variant="neutral" onPress={sheet.close} />
    </>
  );
  return (
    <Sheet isVisible={sheet.isVisible} title={t('backup.question.title')} onClose={sheet.close}>
      <SheetBody footer={footer}>
        <AppText>{t('backup.question.message')}</AppText>
      </SheetBody>
    </Sheet>
  );
}
