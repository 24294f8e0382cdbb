import { memo } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, TEXT_SIZES } from '../constants/typography.constant';
import { internStyle } from '../helpers/style.helper';
import { useTheme } from '../hooks/useTheme';
import type { ColorToken } from '../types/theme.type';

type TextSize = keyof typeof TEXT_SIZES;
type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextAppearance {
  size?: TextSize;
  /** Defaults to regular for body sizes and bold for larger ones. */
  weight?: FontWeight;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

const REGULAR_SIZES: TextSize[] = ['body', 'caption', 'tab'];

export function useTextAppearance({
  size = 'body',
  weight,
  color = 'text',
  align,
}: TextAppearance) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxFontSizeMultiplier } = TEXT_SIZES[size];
  const fontFamily = FONT_FAMILIES[weight ?? (REGULAR_SIZES.includes(size) ? 'regular' : 'bold')];
  const textStyle = internStyle({ fontFamily, fontSize, color: colors[color], textAlign: align });
  return { textStyle, lineHeight, maxFontSizeMultiplier };
}

/** All text in the app. Nested text repeats its parent's `size`. */
export const AppText = memo(function AppText({
  size,
  weight,
  color,
  align,
  style,
  ...props
}: TextAppearance & TextProps) {
  const appearance = useTextAppearance({ size, weight, color, align });
  return (
    <Text
      maxFontSizeMultiplier={appearance.maxFontSizeMultiplier}
      style={[
        appearance.textStyle,
        internStyle({ lineHeight: appearance.lineHeight, flexShrink: 1, minWidth: 0 }),
        style,
      ]}
      {...props}
    />
  );
});
