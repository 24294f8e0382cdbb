import { useTranslation } from 'react-i18next';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useSavedMealList } from '../../hooks/useSavedMealList';
import { useSheet } from '../../hooks/useSheet';
import type { FoodAmount } from '../../types/food.type';
import type { SavedMeal, SavedMealKind } from '../../types/savedMeal.type';
import { IconButton } from '../Button';
import { FilterChips } from './FilterChips';
import { FolderManager } from './FolderManager';
import { LogAmountSheet } from './LogAmountSheet';
import { SavedList, type SavedListControls } from './SavedList';
import { SavedMealCard } from './SavedMealCard';
import { SavedMealMenu } from './SavedMealMenu';

export function SavedMealList({ kind, ...controls }: SavedListControls & { kind: SavedMealKind }) {
  const { t } = useTranslation();
  const { openSavedMeal } = useOpenDraft();
  const requirePlus = usePlusGate();
  const { folders, tags, filter, ...list } = useSavedMealList(kind, controls.filter);
  const menu = useSheet<SavedMeal>();
  const amountSheet = useSheet<FoodAmount>();
  const folderSheet = useSheet();
  // `menu.value` keeps the menu's sheets rendering after the record has left the list.
  const menuMeal = list.matches.find(({ id }) => id === menu.value?.id) ?? menu.value;

  return (
    <>
      <SavedList
        {...controls}
        {...list}
        filterAccessory={
          <IconButton
            icon="folder-outline"
            label={t('saved.folders.title')}
            onPress={() => requirePlus(folderSheet.open)}
          />
        }
        filterChips={
          <FilterChips
            filter={filter}
            folders={folders}
            tags={tags}
            onChange={controls.onFilterChange}
          />
        }
        renderCard={savedMeal => (
          <SavedMealCard
            folderName={folders.find(folder => folder.id === savedMeal.folderId)?.name}
            savedMeal={savedMeal}
            onEdit={openSavedMeal}
            onOpenMenu={menu.open}
            onPickAmount={amountSheet.open}
          />
        )}
        section={kind}
      />
      {menuMeal && (
        <SavedMealMenu isVisible={menu.isVisible} savedMeal={menuMeal} onClose={menu.close} />
      )}
      <LogAmountSheet sheet={amountSheet} />
      <FolderManager folders={folders} sheet={folderSheet} />
    </>
  );
}
