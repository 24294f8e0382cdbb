import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useDraftItemActions } from '../../hooks/useDraftItemActions';
import type { SheetState } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { changeDraftAmount } from '../../store/draft.slice';
import type { Amount, FoodAmount } from '../../types/food.type';
import type { MealItem } from '../../types/meal.type';
import { Box } from '../Box';
import { Button } from '../Button';
import { SheetBody } from '../Sheet';
import { AmountFields } from './AmountFields';
import { FoodSheet } from './FoodSheet';

export type AmountRequest =
  | { kind: 'add'; item: FoodAmount; lastAmount?: Amount }
  | { kind: 'edit'; item: MealItem; lastAmount?: undefined };

interface AmountPickerProps {
  sheet: SheetState<AmountRequest>;
  onHidden?: () => void;
}

/** Adds a food to the open draft, or changes or removes one of its items. */
export function AmountPicker({ sheet, onHidden }: AmountPickerProps) {
  if (!sheet.value) {
    return null;
  }
  const { item, lastAmount } = sheet.value;
  return (
    <FoodSheet
      food={item.food}
      isVisible={sheet.isVisible}
      lastAmount={lastAmount}
      onClose={sheet.close}
      onHidden={onHidden}
    >
      <AmountForm request={sheet.value} onDone={sheet.close} />
    </FoodSheet>
  );
}

function AmountForm({ request, onDone }: { request: AmountRequest; onDone: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { addItems, removeItem } = useDraftItemActions();
  const input = useAmountInput(request.item);

  function submitAmount(): void {
    const amount = input.parsed.value;
    if (!amount) {
      return;
    }
    if (request.kind === 'edit') {
      dispatch(changeDraftAmount({ itemId: request.item.id, amount }));
    } else {
      addItems([{ food: request.item.food, amount }]);
    }
    onDone();
  }

  const footer = (
    <Box row wrap gap="sm">
      {request.kind === 'edit' && (
        <Button
          icon="trash-can-outline"
          label={t('amount.remove')}
          style={{ flexGrow: 1 }}
          variant="neutral"
          onPress={() => {
            removeItem(request.item);
            onDone();
          }}
        />
      )}
      <Button
        label={request.kind === 'edit' ? t('common.done') : t('amount.add')}
        style={{ flexGrow: 4 }}
        onPress={submitAmount}
      />
    </Box>
  );
  return (
    <SheetBody footer={footer}>
      <AmountFields input={input} onSubmit={submitAmount} />
    </SheetBody>
  );
}
