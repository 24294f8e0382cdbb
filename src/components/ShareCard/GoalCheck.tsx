import { useTranslation } from 'react-i18next';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Box } from '../Box';
import { Icon } from '../Icon';

export function GoalCheck({ nutrient, size }: { nutrient: GoalNutrient; size: number }) {
  const { t } = useTranslation();
  return (
    <Box aria-label={t('nutrients.goalReached')} role="img">
      <Icon color={`${nutrient}OnPanel`} name="check-circle" size={size} />
    </Box>
  );
}
