import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ClosedGap } from '../../types/gap.type';
import type { GoalNutrient } from '../../types/nutrient.type';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface ClosedGapStateProps extends ClosedGap {
  nutrient: GoalNutrient;
  /** The other nutrient, if it still has a gap. */
  openNutrient: GoalNutrient | undefined;
  onShowNutrient: (nutrient: GoalNutrient) => void;
}

export function ClosedGapState({
  status,
  nutrient,
  openNutrient,
  onShowNutrient,
}: ClosedGapStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReached = status === 'reached';
  return (
    <EmptyState
      icon={isReached ? 'check-decagram' : 'flag-checkered'}
      message={isReached ? t(`gap.${nutrient}.reached`) : t('gap.almostReached.message')}
      title={isReached ? t('nutrients.goalReached') : t('gap.almostReached.title')}
    >
      {openNutrient ? (
        <Button
          label={t(`gap.${openNutrient}.show`)}
          onPress={() => onShowNutrient(openNutrient)}
        />
      ) : (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )}
    </EmptyState>
  );
}
