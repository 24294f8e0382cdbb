import { useAnnouncement } from '../hooks/useAnnouncement';
import type { IconName } from '../types/icon.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

interface BannerProps {
  message: string;
  /** `danger` is also announced by screen readers. */
  tone?: 'tip' | 'danger';
  icon?: IconName;
}

export function Banner({ message, tone = 'tip', icon }: BannerProps) {
  const isDanger = tone === 'danger';
  const color = isDanger ? 'danger' : 'onTint';
  const defaultIcon = isDanger ? 'alert-circle-outline' : 'information-outline';
  useAnnouncement(isDanger ? message : undefined);
  return (
    <Box
      row
      align="flex-start"
      background={isDanger ? 'dangerTint' : 'tint'}
      gap="sm"
      padding="sm"
      radius="control"
      role={isDanger ? 'alert' : undefined}
    >
      <Icon color={color} name={icon ?? defaultIcon} size={20} />
      <AppText color={color} size="caption">
        {message}
      </AppText>
    </Box>
  );
}
