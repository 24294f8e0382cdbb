import { useNavigation } from '@react-navigation/native';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { useCurrentGoals } from '../../hooks/useCurrentGoals';
import { useFormatter } from '../../hooks/useFormatter';
import type { Goals } from '../../types/goal.type';
import { ListRow } from '../ListRow';

export function GoalsRow() {
  const { t, formatGramCount } = useFormatter();
  const navigation = useNavigation();
  const { goals: currentGoals } = useCurrentGoals();

  function describeGoals(goals: Goals | null): string {
    if (!goals) {
      return t('settings.noGoals');
    }
    return GOAL_NUTRIENTS.map(
      nutrient =>
        `${formatGramCount(goals[nutrient])}\u00A0${t(`nutrients.${nutrient}.afterValue`)}`,
    ).join(' · ');
  }

  return (
    <ListRow
      caption={currentGoals === undefined ? undefined : describeGoals(currentGoals)}
      icon="target"
      title={t('goals.title')}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
