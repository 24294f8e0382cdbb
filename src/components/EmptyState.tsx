import type { PropsWithChildren } from 'react';
import { useIsVeryLargeText } from '../hooks/useIsVeryLargeText';
import type { IconName } from '../types/icon.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Card } from './Card';
import { IconDisc } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** A card for a state with nothing to list. Its children are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isVeryLargeText = useIsVeryLargeText();
  return (
    <Card align="center" gap="md" paddingX={isVeryLargeText ? 'xs' : 'md'} paddingY="lg">
      <IconDisc icon={icon} size={56} />
      <Box gap="xs" style={{ alignSelf: 'stretch' }}>
        <AppText align="center" role="heading" size="subheading">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText align="center" color="muted">
            {message}
          </AppText>
        )}
      </Box>
      {children}
    </Card>
  );
}
