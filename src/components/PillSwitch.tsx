import { RADII, SPACING } from '../constants/layout.constant';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Box } from './Box';
import { Touchable } from './Touchable';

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
              paddingHorizontal: SPACING.sm,
              borderRadius: RADII.sheet - SPACING.xxs,
              backgroundColor: isSelected ? colors.primary : colors.tint,
            }}
          >
            <AppText
              align="center"
              color={isSelected ? 'onPrimary' : 'onTint'}
              size={options.length > 2 ? 'caption' : 'body'}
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
