import { sumBy } from 'es-toolkit';
import { RADII, SPACING } from '../constants/layout.constant';
import { useTheme } from '../hooks/useTheme';
import { useWindowSize } from '../hooks/useWindowSize';
import { AppText } from './AppText';
import { Box } from './Box';
import { Touchable } from './Touchable';

/** An average for semibold body text. If the estimate is too low, the options wrap. */
const BODY_CHARACTER_WIDTH = 9;

interface PillSwitchProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A choice of one. Options that do not fit wrap onto further lines. */
export function PillSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PillSwitchProps<Value>) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowSize();
  const bodySizeWidth = sumBy(
    options,
    option => option.label.length * BODY_CHARACTER_WIDTH * fontScale + 2 * SPACING.sm,
  );
  const fitsAtBodySize = bodySizeWidth <= width - 2 * SPACING.lg;
  return (
    <Box
      row
      wrap
      aria-label={label}
      background="tint"
      border="outline"
      padding="xxs"
      radius="sheet"
      role="radiogroup"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            aria-checked={isSelected}
            role="radio"
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              maxWidth: '100%',
              paddingHorizontal: fitsAtBodySize || fontScale > 1 ? SPACING.sm : SPACING.xs,
              borderRadius: RADII.sheet - SPACING.xxs,
              backgroundColor: isSelected ? colors.primary : colors.tint,
            }}
          >
            <AppText
              align="center"
              color={isSelected ? 'onPrimary' : 'onTint'}
              size={fitsAtBodySize ? 'body' : 'caption'}
              weight="semibold"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Box>
  );
}
