import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';

interface FolderRowProps {
  name: string;
  onRename: () => void;
  onDelete: () => void;
}

export function FolderRow({ name, onRename, onDelete }: FolderRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Box gap="xs" paddingY="sm" row={!isLargeText}>
      <Box fill={!isLargeText} paddingX="xs">
        <AppText weight="semibold">{name}</AppText>
      </Box>
      <Box row gap="xs" justify="flex-end">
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
    </Box>
  );
}
