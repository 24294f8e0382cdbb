import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { useFormatter } from '../hooks/useFormatter';
import type { Nutrients } from '../types/nutrient.type';
import { Box } from './Box';
import { StatTile, StatTileRow } from './StatTile';
import { UnknownMarker } from './UnknownMarker';

export function NutrientTiles({ nutrients }: { nutrients: Nutrients }) {
  const { t, formatGrams, formatFigure } = useFormatter();
  return (
    <Box gap="xs" testID="nutrient-tiles">
      <StatTileRow>
        {GOAL_NUTRIENTS.map(nutrient => (
          <StatTile
            key={nutrient}
            label={t(`nutrients.${nutrient}.name`)}
            nutrient={nutrient}
            value={formatGrams(nutrients, nutrient)}
          />
        ))}
        <StatTile
          label={t('nutrients.kcal.name')}
          nutrient="kcal"
          value={nutrients.kcal === null ? t('nutrients.unknown') : formatFigure(nutrients, 'kcal')}
        />
      </StatTileRow>
      <UnknownMarker nutrients={nutrients} />
    </Box>
  );
}
