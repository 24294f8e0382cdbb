import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useSheet, type SheetState } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useCreateFolderMutation, useListFoldersQuery } from '../../store/folder.api';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { NameSheet } from '../NameSheet';
import { OptionCard } from '../OptionCard';
import { Sheet, SheetBody } from '../Sheet';

interface FolderPickerProps {
  savedMeal: SavedMeal;
  sheet: SheetState;
  onSelect: (folderId: string | null) => void;
}

/** Moves `savedMeal` to an existing folder, to a new one, or out of its folder. */
export function FolderPicker({ savedMeal, sheet, onSelect }: FolderPickerProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { data: folders = [] } = useListFoldersQuery();
  const [createFolder] = useCreateFolderMutation();
  const nameSheet = useSheet();
  const options = [{ id: null, name: t('saved.folders.none') }, ...folders];

  function selectFolder(folderId: string | null): void {
    sheet.close();
    onSelect(folderId);
  }

  function openNameSheet(): void {
    deferAction(nameSheet.open);
    sheet.close();
  }

  async function moveToNewFolder(name: string): Promise<void> {
    await createFolder({ name, savedMealId: savedMeal.id }).unwrap();
    showToast({ message: t('common.saved', { name: savedMeal.name }) });
  }

  const createButton = (
    <Button icon="plus" label={t('saved.folders.create')} onPress={openNameSheet} />
  );
  return (
    <>
      <Sheet
        isVisible={sheet.isVisible}
        subtitle={savedMeal.name}
        title={t('saved.folders.move')}
        onClose={sheet.close}
        onHidden={runDeferredAction}
      >
        <SheetBody footer={createButton}>
          <Box aria-label={t('saved.folders.title')} gap="xs" role="radiogroup">
            {options.map(({ id, name }) => (
              <OptionCard
                key={id ?? 'none'}
                isSelected={id === savedMeal.folderId}
                leading={<Icon name={id === null ? 'folder-off-outline' : 'folder-outline'} />}
                title={name}
                onPress={() => selectFolder(id)}
              />
            ))}
          </Box>
        </SheetBody>
      </Sheet>
      <NameSheet
        initialName=""
        isVisible={nameSheet.isVisible}
        title={t('saved.folders.create')}
        onClose={nameSheet.close}
        onSubmit={moveToNewFolder}
      />
    </>
  );
}
