import { memo } from 'react';
import { SPACING } from '../constants/layout.constant';
import { AppText } from './AppText';
import { Box } from './Box';

export const SectionTitle = memo(function SectionTitle({ title }: { title: string }) {
  return (
    <Box row gap="sm" style={{ marginTop: SPACING.xs }}>
      <Box background="accent" style={{ width: 4, height: 20 }} />
      <AppText role="heading" size="subheading">
        {title}
      </AppText>
    </Box>
  );
});
