import { useTranslation } from 'react-i18next';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function DraftSaveButton() {
  const { t } = useTranslation();
  const { saveDraft, isSaving, failureMessage } = useSaveDraft();
  return (
    <>
      {failureMessage !== undefined && <Banner message={failureMessage} tone="danger" />}
      <Button isBusy={isSaving} label={t('common.save')} onPress={saveDraft} />
    </>
  );
}
