import { memo } from 'react';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { internStyle } from '../helpers/style.helper';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icon.type';
import type { ColorToken, Hue } from '../types/theme.type';
import { Box } from './Box';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Icons are decorative. The control or text beside one carries its meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden color={colors[color]} name={name} size={size} />;
});

interface IconDiscProps {
  icon: IconName;
  /** Defaults to the theme's tint. */
  hue?: Hue;
  size?: number;
}

export const IconDisc = memo(function IconDisc({ icon, hue, size = 44 }: IconDiscProps) {
  const { colors, hues } = useTheme();
  const palette = hue ? hues[hue] : { disc: colors.tint, icon: colors.primary };
  return (
    <Box
      aria-hidden
      align="center"
      justify="center"
      radius="pill"
      style={internStyle({ width: size, height: size, backgroundColor: palette.disc })}
    >
      <MaterialDesignIcons color={palette.icon} name={icon} size={Math.round(size * 0.55)} />
    </Box>
  );
});
