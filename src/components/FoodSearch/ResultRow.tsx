import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { FoodGroup } from '../../types/food.type';
import type { Nutrients } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { FoodIcon } from '../FoodIcon';
import { Icon } from '../Icon';
import { NutrientLine } from '../NutrientLine';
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

export function ResultRow(props: ResultRowProps) {
  const { name, group, nutrients, caption, amountText, isAdded, onOpen, onAdd } = props;
  const { t } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Box gap="xs" paddingY="xs" row={!isLargeText} testID="search-result">
      <Touchable style={[styles.details, !isLargeText && styles.fill]} onPress={onOpen}>
        <FoodIcon group={group} />
        <Box fill>
          <AppText weight="semibold">{name}</AppText>
          <NutrientLine nutrients={nutrients} />
          <AppText color="muted" size="caption">
            {caption}
          </AppText>
        </Box>
      </Touchable>
      <Touchable
        aria-label={t(isAdded ? 'search.change' : 'search.add', { name, amount: amountText })}
        style={isLargeText ? styles.details : styles.addButton}
        onPress={isAdded ? onOpen : onAdd}
      >
        <AddIcon isAdded={isAdded} />
        <AppText align="center" color="muted" size="caption">
          {amountText}
        </AppText>
      </Touchable>
    </Box>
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
