import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from '../ListRow';

interface TaskRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'caption'> {
  /** Shows a spinner and `busyCaption`, and ignores presses. */
  isBusy: boolean;
  busyCaption: string;
  onPress: () => void;
}

export function TaskRow({ isBusy, busyCaption, caption, onPress, ...props }: TaskRowProps) {
  const { colors } = useTheme();
  useAnnouncement(isBusy ? busyCaption : undefined);
  return (
    <ListRow
      {...props}
      caption={isBusy ? busyCaption : caption}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
      onPress={() => !isBusy && onPress()}
    />
  );
}
