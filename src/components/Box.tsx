import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../constants/layout.constant';
import { internStyle } from '../helpers/style.helper';
import { useTheme } from '../hooks/useTheme';
import type { ColorToken } from '../types/theme.type';

type Spacing = keyof typeof SPACING;

export interface BoxProps extends ViewProps {
  ref?: Ref<View>;
  /** Lays the children out left to right, centered vertically unless `align` is set. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  background?: ColorToken;
  border?: ColorToken;
  radius?: keyof typeof RADII;
}

export function Box({
  row,
  wrap,
  fill,
  align = row ? 'center' : undefined,
  justify,
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  background,
  border,
  radius,
  style,
  ...props
}: BoxProps) {
  const { colors } = useTheme();
  const boxStyle = internStyle({
    flex: fill ? 1 : undefined,
    flexDirection: row ? 'row' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    alignItems: align,
    justifyContent: justify,
    rowGap: gap && SPACING[gap],
    columnGap: gap && SPACING[gap],
    paddingHorizontal: paddingX && SPACING[paddingX],
    paddingVertical: paddingY && SPACING[paddingY],
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border && 1,
    borderRadius: radius && RADII[radius],
  });
  return <View style={style ? [boxStyle, style] : boxStyle} {...props} />;
}
