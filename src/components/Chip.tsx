import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout.constant';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';
import { useWindowSize } from '../hooks/useWindowSize';
import type { IconName } from '../types/icon.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Set it, to true or false, on a chip that toggles. */
  isSelected?: boolean;
}

export function Chip({ label, detail, icon, isSelected, ...props }: ChipProps) {
  const { colors } = useTheme();
  const { width } = useWindowSize();
  const isLargeText = useIsLargeText();
  const iconName = isSelected ? 'check' : !isLargeText && icon;
  return (
    <Touchable
      aria-checked={isSelected}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      style={[
        styles.chip,
        {
          // Large text wraps, so that the label and its detail fit on the screen together.
          maxWidth: isLargeText ? width - 2 * SPACING.md : undefined,
          paddingHorizontal: isLargeText ? SPACING.xs : SPACING.md,
          borderColor: isSelected ? colors.primary : colors.outline,
          backgroundColor: isSelected ? colors.primary : colors.tint,
        },
      ]}
      {...props}
    >
      {iconName && <Icon color={isSelected ? 'onPrimary' : 'primary'} name={iconName} size={20} />}
      <Box row wrap style={{ flexShrink: 1, columnGap: SPACING.xs }}>
        <AppText color={isSelected ? 'onPrimary' : 'text'} weight="semibold">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText color={isSelected ? 'onPrimary' : 'muted'} size="caption">
            {detail}
          </AppText>
        )}
      </Box>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      contentContainerStyle={{
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
      }}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    // A full radius would cut into the corners of a label with several lines.
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
