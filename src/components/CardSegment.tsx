import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../constants/layout.constant';
import { internStyle } from '../helpers/style.helper';
import { useTheme } from '../hooks/useTheme';
import { Box } from './Box';
import { Divider } from './Divider';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a `RuledCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const { colors } = useTheme();
  return (
    <Box
      background="card"
      paddingX="sm"
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        internStyle({ borderColor: colors.cardBorder }),
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 2, borderRightWidth: 2 },
  first: { borderTopWidth: 2, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 2,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
