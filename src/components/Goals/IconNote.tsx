import type { IconName } from '../../types/icon.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';

export function IconNote({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Box row align="flex-start" gap="xs">
      <Icon color="muted" name={icon} size={18} />
      <AppText color="muted" size="caption">
        {message}
      </AppText>
    </Box>
  );
}
