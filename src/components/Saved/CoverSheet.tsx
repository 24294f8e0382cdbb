import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/usePlatform';
import type { SheetState } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { usePickCoverPhotoMutation, useSaveCoverMutation } from '../../store/cover.api';
import { useChangeSavedMealMutation } from '../../store/savedMeal.api';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Sheet, SheetBody } from '../Sheet';
import { CoverImage } from './CoverImage';

export function CoverSheet({ savedMeal, sheet }: { savedMeal: SavedMeal; sheet: SheetState }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={sheet.isVisible}
      subtitle={savedMeal.name}
      title={t('saved.cover.title')}
      onClose={sheet.close}
    >
      <CoverForm savedMeal={savedMeal} onClose={sheet.close} />
    </Sheet>
  );
}

function CoverForm({ savedMeal, onClose }: { savedMeal: SavedMeal; onClose: () => void }) {
  const { id, name, coverFileName } = savedMeal;
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const { showToast } = useToast();
  const { describeFailure, reportWrite } = useWriteFeedback();
  const [pickCoverPhoto, pickState] = usePickCoverPhotoMutation();
  const [saveCover, saveState] = useSaveCoverMutation();
  const [changeSavedMeal] = useChangeSavedMealMutation();

  const restoreCover = () => changeSavedMeal({ id, changes: { coverFileName } }).unwrap();

  async function chooseCover(): Promise<void> {
    saveState.reset();
    const { data: photo } = await pickCoverPhoto();
    if (photo?.status !== 'picked') {
      return;
    }
    const { error } = await saveCover({ savedMealId: id, base64: photo.base64 });
    if (!error) {
      onClose();
      showToast({ message: t('common.saved', { name }), onUndo: restoreCover });
    }
  }

  function removeCover(): void {
    onClose();
    reportWrite(changeSavedMeal({ id, changes: { coverFileName: null } }).unwrap(), () => ({
      message: t('saved.cover.removed'),
      onUndo: restoreCover,
    }));
  }

  const footer = (
    <>
      {pickState.isError && <Banner message={t('saved.cover.pickFailed')} tone="danger" />}
      {saveState.isError && <Banner message={describeFailure(saveState.error)} tone="danger" />}
      <Button
        icon="image-outline"
        isBusy={pickState.isLoading || saveState.isLoading}
        label={t('saved.cover.choose')}
        onPress={chooseCover}
      />
    </>
  );
  if (pickState.data?.status === 'denied') {
    return (
      <SheetBody footer={footer}>
        <Banner icon="lock-outline" message={t('saved.cover.denied')} tone="danger" />
        <Button
          icon="cog-outline"
          label={t('saved.cover.openSettings')}
          variant="tinted"
          onPress={() => photos.openPermissionSettings()}
        />
      </SheetBody>
    );
  }
  return (
    <SheetBody footer={footer}>
      {coverFileName === null ? (
        <EmptyState
          icon="image-outline"
          message={t('saved.cover.note')}
          title={t('saved.cover.none')}
        />
      ) : (
        <>
          <CoverImage fileName={coverFileName} mealName={name} />
          <Button
            icon="trash-can-outline"
            label={t('saved.cover.remove')}
            variant="neutral"
            onPress={removeCover}
          />
        </>
      )}
    </SheetBody>
  );
}
