import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { useFormatter } from '../hooks/useFormatter';
import { isLowerBound } from '../rules/nutrient.rule';
import type { Nutrients } from '../types/nutrient.type';
import { AppText } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

interface UnknownMarkerProps {
  nutrients: Nutrients;
  isOnPanel?: boolean;
  size?: 'caption' | 'tab';
}

/** Explains the "≥" of a total. It renders nothing if protein and fiber have none. */
export function UnknownMarker({ nutrients, isOnPanel, size = 'caption' }: UnknownMarkerProps) {
  const { t } = useFormatter();
  const color = isOnPanel ? 'onPanelMuted' : 'muted';
  return GOAL_NUTRIENTS.some(nutrient => isLowerBound(nutrients, nutrient)) ? (
    <Box row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon color={color} name="help-circle-outline" size={16} />
      <AppText color={color} size={size}>
        {t('nutrients.includesUnknown')}
      </AppText>
    </Box>
  ) : null;
}
