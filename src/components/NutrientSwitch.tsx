import { GOAL_NUTRIENTS } from '../constants/food.constant';
import { useFormatter } from '../hooks/useFormatter';
import type { GoalNutrient } from '../types/nutrient.type';
import { PillSwitch } from './PillSwitch';

interface NutrientSwitchProps {
  /** The group's name for screen readers. */
  label: string;
  value: GoalNutrient;
  onChange: (nutrient: GoalNutrient) => void;
}

export function NutrientSwitch(props: NutrientSwitchProps) {
  const { t } = useFormatter();
  const options = GOAL_NUTRIENTS.map(value => ({ value, label: t(`nutrients.${value}.name`) }));
  return <PillSwitch options={options} {...props} />;
}
