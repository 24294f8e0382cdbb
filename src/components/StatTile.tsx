import type { PropsWithChildren } from 'react';
import type { Nutrient } from '../types/nutrient.type';
import { AppText } from './AppText';
import { Box } from './Box';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  /** Colors the tile. Without it, the tile takes the theme's tint. */
  nutrient?: Nutrient;
}

/** A label over a value. */
export function StatTile({ label, value, caption, nutrient }: StatTileProps) {
  return (
    <Box
      accessible
      align="center"
      background={nutrient ? `${nutrient}Tint` : 'tint'}
      justify="center"
      paddingX="xs"
      paddingY="sm"
      radius="control"
      style={{ flexGrow: 1, minWidth: '29%', maxWidth: '100%' }}
    >
      <AppText align="center" color="muted" size="caption">
        {label}
      </AppText>
      <AppText align="center" color={nutrient ?? 'onTint'} size="heading">
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText align="center" color="muted" size="caption">
          {caption}
        </AppText>
      )}
    </Box>
  );
}

/** Up to three tiles side by side. Those that do not fit wrap. */
export function StatTileRow({ children }: PropsWithChildren) {
  return (
    <Box row wrap align="stretch" gap="xs">
      {children}
    </Box>
  );
}
