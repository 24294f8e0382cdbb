import type { IconName } from '../../types/icon.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';

interface FolderAndTagsProps {
  folderName: string | undefined;
  tags: string[];
}

export function FolderAndTags({ folderName, tags }: FolderAndTagsProps) {
  if (folderName === undefined && tags.length === 0) {
    return null;
  }
  return (
    <Box row wrap gap="xs">
      {folderName !== undefined && <Badge icon="folder-outline" text={folderName} />}
      {tags.map(tag => (
        <Badge key={tag} icon="pound" text={tag} />
      ))}
    </Box>
  );
}

function Badge({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Box
      row
      background="page"
      border="rule"
      gap="xs"
      paddingX="sm"
      paddingY="xxs"
      radius="control"
      style={{ maxWidth: '100%' }}
    >
      <Icon color="muted" name={icon} size={16} />
      <AppText color="muted" size="caption">
        {text}
      </AppText>
    </Box>
  );
}
