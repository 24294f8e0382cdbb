import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useSheet, type SheetState } from '../../hooks/useSheet';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import {
  useCreateFolderMutation,
  useRemoveFolderMutation,
  useRenameFolderMutation,
  useRestoreFolderMutation,
} from '../../store/folder.api';
import type { Folder } from '../../types/savedMeal.type';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NameSheet } from '../NameSheet';
import { RuledCard } from '../RuledCard';
import { Sheet, SheetBody } from '../Sheet';
import { FolderRow } from './FolderRow';

/** Creates, renames and deletes folders. */
export function FolderManager({ folders, sheet }: { folders: Folder[]; sheet: SheetState }) {
  const { t } = useTranslation();
  const { reportWrite } = useWriteFeedback();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [createFolder] = useCreateFolderMutation();
  const [renameFolder] = useRenameFolderMutation();
  const [removeFolder] = useRemoveFolderMutation();
  const [restoreFolder] = useRestoreFolderMutation();
  const nameSheet = useSheet<Folder | null>();
  const editedFolder = nameSheet.value;

  /** `folder` is `null` for a new folder. */
  function openNameSheet(folder: Folder | null): void {
    deferAction(() => nameSheet.open(folder));
    sheet.close();
  }

  function submitName(name: string): Promise<Folder> {
    return editedFolder
      ? renameFolder({ id: editedFolder.id, name }).unwrap()
      : createFolder({ name }).unwrap();
  }

  function deleteFolder(folder: Folder): void {
    // The sheet would cover the toast and its Undo.
    sheet.close();
    reportWrite(removeFolder(folder).unwrap(), removedFolder => ({
      message: t('saved.folders.deleted', { name: folder.name }),
      onUndo: () => restoreFolder(removedFolder).unwrap(),
    }));
  }

  const createButton = (
    <Button icon="plus" label={t('saved.folders.create')} onPress={() => openNameSheet(null)} />
  );
  return (
    <>
      <Sheet
        isVisible={sheet.isVisible}
        title={t('saved.folders.title')}
        onClose={sheet.close}
        onHidden={runDeferredAction}
      >
        <SheetBody footer={createButton}>
          {folders.length === 0 ? (
            <EmptyState
              icon="folder-outline"
              message={t('saved.folders.emptyMessage')}
              title={t('saved.folders.emptyTitle')}
            />
          ) : (
            <>
              <RuledCard>
                {folders.map(folder => (
                  <FolderRow
                    key={folder.id}
                    name={folder.name}
                    onDelete={() => deleteFolder(folder)}
                    onRename={() => openNameSheet(folder)}
                  />
                ))}
              </RuledCard>
              <Banner message={t('saved.folders.note')} />
            </>
          )}
        </SheetBody>
      </Sheet>
      <NameSheet
        initialName={editedFolder?.name ?? ''}
        isVisible={nameSheet.isVisible}
        title={editedFolder ? t('common.rename') : t('saved.folders.create')}
        onClose={nameSheet.close}
        onHidden={sheet.open}
        onSubmit={submitName}
      />
    </>
  );
}
