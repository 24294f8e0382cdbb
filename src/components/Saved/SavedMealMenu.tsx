import { useTranslation } from 'react-i18next';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useSheet, type SheetState } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import {
  useRemoveSavedMealMutation,
  useRestoreSavedMealMutation,
  useChangeSavedMealMutation,
} from '../../store/savedMeal.api';
import type { IconName } from '../../types/icon.type';
import type { SavedMeal, SavedMealChanges } from '../../types/savedMeal.type';
import { MenuSheet, type MenuAction } from '../MenuSheet';
import { NameSheet } from '../NameSheet';
import { PlusBadge } from '../PlusBadge';
import { CoverSheet } from './CoverSheet';
import { FolderPicker } from './FolderPicker';
import { TagSheet } from './TagSheet';

interface SavedMealMenuProps {
  savedMeal: SavedMeal;
  isVisible: boolean;
  onClose: () => void;
}

export function SavedMealMenu({ savedMeal, isVisible, onClose }: SavedMealMenuProps) {
  const { t } = useTranslation();
  const { openSavedMeal } = useOpenDraft();
  const { showToast } = useToast();
  const { reportWrite } = useWriteFeedback();
  const requirePlus = usePlusGate();
  const [changeSavedMeal] = useChangeSavedMealMutation();
  const [removeSavedMeal] = useRemoveSavedMealMutation();
  const [restoreSavedMeal] = useRestoreSavedMealMutation();
  const nameSheet = useSheet();
  const folderSheet = useSheet();
  const tagSheet = useSheet();
  const coverSheet = useSheet();

  async function saveChanges(changes: SavedMealChanges): Promise<void> {
    await changeSavedMeal({ id: savedMeal.id, changes }).unwrap();
    showToast({ message: t('common.saved', { name: changes.name ?? savedMeal.name }) });
  }

  function deleteSavedMeal(): void {
    reportWrite(removeSavedMeal(savedMeal.id).unwrap(), storedMeal => ({
      message: t('common.deleted', { name: savedMeal.name }),
      onUndo: () => restoreSavedMeal(storedMeal).unwrap(),
    }));
  }

  function createPlusAction(icon: IconName, title: string, sheet: SheetState): MenuAction {
    return { icon, title, trailing: <PlusBadge />, onPress: () => requirePlus(sheet.open) };
  }

  const actions: MenuAction[] = [
    { icon: 'playlist-edit', title: t('common.edit'), onPress: () => openSavedMeal(savedMeal) },
    { icon: 'pencil-outline', title: t('common.rename'), onPress: nameSheet.open },
    createPlusAction('folder-outline', t('saved.folders.move'), folderSheet),
    createPlusAction('pound', t('saved.tags.title'), tagSheet),
    createPlusAction('image-outline', t('saved.cover.title'), coverSheet),
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: deleteSavedMeal,
    },
  ];
  return (
    <>
      <MenuSheet actions={actions} isVisible={isVisible} title={savedMeal.name} onClose={onClose} />
      <NameSheet
        initialName={savedMeal.name}
        isVisible={nameSheet.isVisible}
        title={t('common.rename')}
        onClose={nameSheet.close}
        onSubmit={name => saveChanges({ name })}
      />
      <FolderPicker
        savedMeal={savedMeal}
        sheet={folderSheet}
        onSelect={folderId => reportWrite(saveChanges({ folderId }))}
      />
      <TagSheet savedMeal={savedMeal} sheet={tagSheet} onSubmit={tags => saveChanges({ tags })} />
      <CoverSheet savedMeal={savedMeal} sheet={coverSheet} />
    </>
  );
}
