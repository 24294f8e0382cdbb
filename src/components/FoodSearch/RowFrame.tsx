import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout.constant';
import { internStyle } from '../../helpers/style.helper';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { Box } from '../Box';

interface RowFrameProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** The views around a `ResultRow`. The frames of a list together look like a `RuledCard`. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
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
      <Box
        gap="xs"
        paddingY="xs"
        row={!isLargeText}
        style={!isFirst && internStyle({ borderTopWidth: 1, borderColor: colors.rule })}
        testID="search-result"
      >
        {children}
      </Box>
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
