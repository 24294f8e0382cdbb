import type { PropsWithChildren } from 'react';
import { SPACING } from '../../constants/layout.constant';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { PanelDivider } from '../Divider';

interface CardSectionProps extends PropsWithChildren {
  title: string;
  detail?: string;
}

export function CardSection({ title, detail, children }: CardSectionProps) {
  return (
    <Box gap="sm">
      <PanelDivider />
      <Box row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
        <AppText color="onPanel" role="heading" size="subheading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText color="onPanelMuted" size="caption">
            {detail}
          </AppText>
        )}
      </Box>
      {children}
    </Box>
  );
}
