import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../hooks/useAmountInput';
import { useLogToday } from '../../hooks/useLogToday';
import type { SheetState } from '../../hooks/useSheet';
import type { FoodAmount } from '../../types/food.type';
import { AmountFields } from '../AmountPicker/AmountFields';
import { FoodSheet } from '../AmountPicker/FoodSheet';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SheetBody } from '../Sheet';

/** Logs any amount of a batch or a label food to today. */
export function LogAmountSheet({ sheet }: { sheet: SheetState<FoodAmount> }) {
  if (!sheet.value) {
    return null;
  }
  return (
    <FoodSheet food={sheet.value.food} isVisible={sheet.isVisible} onClose={sheet.close}>
      <LogAmountForm foodAmount={sheet.value} onLogged={sheet.close} />
    </FoodSheet>
  );
}

function LogAmountForm({ foodAmount, onLogged }: { foodAmount: FoodAmount; onLogged: () => void }) {
  const { t } = useTranslation();
  const { logFood } = useLogToday();
  const input = useAmountInput(foodAmount);
  const [status, setStatus] = useState<'editing' | 'submitted' | 'failed'>('editing');

  async function submitAmount(): Promise<void> {
    const amount = input.parsed.value;
    if (!amount || status === 'submitted') {
      return;
    }
    setStatus('submitted');
    if (await logFood({ food: foodAmount.food, amount })) {
      onLogged();
    } else {
      setStatus('failed');
    }
  }

  const footer = (
    <>
      {status === 'failed' && <Banner message={t('errors.writeFailed')} tone="danger" />}
      <Button isBusy={status === 'submitted'} label={t('saved.log.today')} onPress={submitAmount} />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <AmountFields input={input} onSubmit={submitAmount} />
    </SheetBody>
  );
}
