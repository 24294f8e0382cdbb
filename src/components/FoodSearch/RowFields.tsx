// Each component here shows one changing part of a `ResultRow`, which it reads from `RowContext`.
import { createContext, memo, useMemo } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { FoodGroup } from '../../types/food.type';
import type { GoalNutrient, Nutrients } from '../../types/nutrient.type';
import { Box } from '../Box';
import { FoodIcon } from '../FoodIcon';
import { Icon } from '../Icon';
import { NutrientText } from '../NutrientLine';
import { Touchable, type TouchableProps } from '../Touchable';

export interface RowContent {
  name: string;
  group: FoodGroup;
  nutrients: Nutrients;
  caption: string;
  amountText: string;
  isAdded: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

export const RowContext = createContext<RowContent | null>(null);

function useRowContent(): RowContent {
  return useRequiredContext(RowContext, 'RowContext');
}

/** Returns a bare string, so its parent must be an `AppText`. */
export function RowText({ field }: { field: 'name' | 'caption' | 'amountText' }): string {
  return useRowContent()[field];
}

export function RowFoodIcon() {
  return <FoodIcon group={useRowContent().group} />;
}

export function RowNutrient({ nutrient }: { nutrient: GoalNutrient }) {
  const { nutrients } = useRowContent();
  const grams = useMemo(() => <RowGrams nutrient={nutrient} />, [nutrient]);
  return (
    <NutrientText isKnown={nutrients[nutrient] !== null} nutrient={nutrient}>
      {grams}
    </NutrientText>
  );
}

function RowGrams({ nutrient }: { nutrient: GoalNutrient }): string {
  const { formatGrams } = useFormatter();
  return formatGrams(useRowContent().nutrients, nutrient);
}

export function RowAddButton(props: Pick<TouchableProps, 'children' | 'style'>) {
  const { name, amountText, isAdded, onOpen, onAdd } = useRowContent();
  const { t } = useFormatter();
  return (
    <Touchable
      aria-label={t(isAdded ? 'search.change' : 'search.add', { name, amount: amountText })}
      onPress={isAdded ? onOpen : onAdd}
      {...props}
    />
  );
}

export function RowAddIcon() {
  return <AddIcon isAdded={useRowContent().isAdded} />;
}

const AddIcon = memo(function AddIcon({ isAdded }: { isAdded: boolean }) {
  return (
    <Box background={isAdded ? 'primary' : 'tint'} padding="sm" radius="pill">
      <Icon color={isAdded ? 'onPrimary' : 'primary'} name={isAdded ? 'check' : 'plus'} size={26} />
    </Box>
  );
});
