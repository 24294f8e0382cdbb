import type { ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Box } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  caption?: string;
  /** An icon or a swatch. It is dropped at large text sizes. */
  leading?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a radio group. It turns mint, with a tick, when selected. */
export function OptionCard({
  title,
  caption,
  leading,
  trailing,
  isSelected,
  onPress,
}: OptionCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-checked={isSelected} role="radio" onPress={onPress}>
      <Card
        row
        background={isSelected ? 'tint' : 'card'}
        border={isSelected ? 'accent' : 'cardBorder'}
        gap="sm"
        paddingY="sm"
        style={{ minHeight: 56 }}
      >
        {!isLargeText && leading}
        <Box fill>
          <AppText weight="semibold">{title}</AppText>
          {caption !== undefined && (
            <AppText color="muted" size="caption">
              {caption}
            </AppText>
          )}
        </Box>
        {trailing}
        {isSelected && <Icon name="check-circle" size={26} />}
      </Card>
    </Touchable>
  );
}
