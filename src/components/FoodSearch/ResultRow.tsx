import { createContext, memo, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { GOAL_NUTRIENTS } from '../../constants/food.constant';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { FoodGroup } from '../../types/food.type';
import type { GoalNutrient, Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { FoodIcon } from '../FoodIcon';
import { Icon } from '../Icon';
import { NutrientLineLayout, NutrientText } from '../NutrientLine';
import { Touchable } from '../Touchable';

export interface ResultRowProps {
  name: string;
  group: FoodGroup;
  nutrients: Nutrients;
  caption: string;
  amountText: string;
  isAdded: boolean;
  onOpen: () => void;
  onAdd: () => void;
}

const RowContext = createContext<ResultRowProps | null>(null);

function useRow(): ResultRowProps {
  return useRequiredContext(RowContext, 'RowContext');
}

export function ResultRow(row: ResultRowProps) {
  const openRow = useLatestCallback(row.onOpen);
  return (
    <RowContext value={row}>
      <RowLayout onOpen={openRow} />
    </RowContext>
  );
}

const RowLayout = memo(function RowLayout({ onOpen }: Pick<ResultRowProps, 'onOpen'>) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Touchable style={[styles.details, !isLargeText && styles.fill]} onPress={onOpen}>
        <RowIcon />
        <Box fill>
          <AppText weight="semibold">
            <RowText field="name" />
          </AppText>
          <NutrientLineLayout>
            {GOAL_NUTRIENTS.map(nutrient => (
              <RowNutrient key={nutrient} nutrient={nutrient} />
            ))}
          </NutrientLineLayout>
          <AppText color="muted" size="caption">
            <RowText field="caption" />
          </AppText>
        </Box>
      </Touchable>
      <AddButton>
        <RowAddIcon />
        <AppText align="center" color="muted" size="caption">
          <RowText field="amountText" />
        </AppText>
      </AddButton>
    </>
  );
});

function RowText({ field }: { field: 'name' | 'caption' | 'amountText' }) {
  return useRow()[field];
}

function RowIcon() {
  return <FoodIcon group={useRow().group} />;
}
function RowAddIcon() {
  return <AddIcon isAdded={useRow().isAdded} />;
}

function RowNutrient({ nutrient }: { nutrient: GoalNutrient }) {
  const { nutrients } = useRow();
  const grams = useMemo(() => <RowGrams nutrient={nutrient} />, [nutrient]);
  return (
    <NutrientText isKnown={nutrients[nutrient] !== null} nutrient={nutrient}>
      {grams}
    </NutrientText>
  );
}

function RowGrams({ nutrient }: { nutrient: GoalNutrient }) {
  const { formatGrams } = useFormatter();
  return formatGrams(useRow().nutrients, nutrient);
}

function AddButton({ children }: PropsWithChildren) {
  const { name, amountText, isAdded, onOpen, onAdd } = useRow();
  const { t } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={t(isAdded ? 'search.change' : 'search.add', { name, amount: amountText })}
      style={isLargeText ? styles.details : styles.addButton}
      onPress={isAdded ? onOpen : onAdd}
    >
      {children}
    </Touchable>
  );
}

const AddIcon = memo(function AddIcon({ isAdded }: { isAdded: boolean }) {
  return (
    <Box background={isAdded ? 'primary' : 'tint'} padding="sm" radius="pill">
      <Icon color={isAdded ? 'onPrimary' : 'primary'} name={isAdded ? 'check' : 'plus'} size={26} />
    </Box>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  addButton: { alignItems: 'center', width: 76 },
});
