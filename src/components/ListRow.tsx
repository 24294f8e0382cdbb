import type { ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import type { IconName } from '../types/icon.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon, IconDisc } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ icon, title, caption, isDestructive, onPress, trailing }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const chevron = onPress && !isVeryLargeText && <Icon color="muted" name="chevron-right" />;
  const content = (
    <Box
      align={isVeryLargeText ? 'flex-start' : 'center'}
      gap="sm"
      paddingY="sm"
      row={!isVeryLargeText}
    >
      {!isLargeText && <IconDisc hue={isDestructive ? 'rose' : undefined} icon={icon} size={40} />}
      <Box fill={!isVeryLargeText} style={{ maxWidth: '100%' }}>
        <AppText color={isDestructive ? 'danger' : 'text'} weight="semibold">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText color="muted" size="caption">
            {caption}
          </AppText>
        )}
      </Box>
      {trailing === undefined ? chevron : trailing}
    </Box>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
