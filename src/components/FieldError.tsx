import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Box row gap="xs" role="alert">
      <Icon color="danger" name="alert-circle-outline" size={18} />
      <AppText color="danger" size="caption" weight="semibold">
        {message}
      </AppText>
    </Box>
  ) : null;
}
