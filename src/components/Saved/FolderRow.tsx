import { useTranslation } from 'react-i18next';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { ListRow } from '../ListRow';

interface FolderRowProps {
  name: string;
  onRename: () => void;
  onDelete: () => void;
}

export function FolderRow({ name, onRename, onDelete }: FolderRowProps) {
  const { t } = useTranslation();
  const buttons = (
    <Box row gap="xs">
      <IconButton
        icon="pencil-outline"
        label={t('saved.folders.rename', { name })}
        onPress={onRename}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('saved.folders.delete', { name })}
        onPress={onDelete}
      />
    </Box>
  );
  return <ListRow icon="folder-outline" title={name} trailing={buttons} />;
}
