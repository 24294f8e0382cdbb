import type { AmountInput } from '../../hooks/useAmountInput';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { getGrams, getItemNutrients, listUnits } from '../../rules/amount.rule';
import { isLikelyMeantAsGrams } from '../../rules/amountInput.rule';
import { selectWeightUnit } from '../../store/preference.slice';
import { Box } from '../Box';
import { Button } from '../Button';
import { NumberStepper } from '../NumberStepper';
import { NutrientTiles } from '../NutrientTiles';
import { PillSwitch } from '../PillSwitch';

/** The quantity, its unit, and the nutrients of that amount. */
export function AmountFields({ input, onSubmit }: { input: AmountInput; onSubmit: () => void }) {
  const { t, formatAmount, formatInputError, formatUnit, formatWeight } = useFormatter();
  const weightUnit = useAppSelector(selectWeightUnit);
  const { food, parsed, displayedAmount } = input;
  const units = listUnits(food);
  const grams = parsed.value ? getGrams({ food, amount: parsed.value }) : null;
  const amountInGrams = { quantity: displayedAmount.quantity, unit: 'g' } as const;
  const unitText = formatUnit(displayedAmount);
  const showsWeight = grams !== null && displayedAmount.unit !== weightUnit;

  return (
    <>
      <NumberStepper
        caption={showsWeight ? `${unitText} · ${formatWeight(grams, weightUnit)}` : unitText}
        error={parsed.error && formatInputError(parsed.error)}
        label={t('amount.quantity')}
        text={input.text}
        onChangeText={input.setText}
        onStep={input.stepQuantity}
        onSubmit={onSubmit}
      />
      {isLikelyMeantAsGrams({ food, amount: displayedAmount }) && (
        <Button
          label={t('amount.didYouMean', { amount: formatAmount(amountInGrams) })}
          variant="outlined"
          onPress={() => input.selectAmount(amountInGrams)}
        />
      )}
      {units.length > 1 && (
        <PillSwitch
          label={t('amount.unit')}
          options={units.map(unit => ({ value: unit, label: formatUnit({ quantity: 1, unit }) }))}
          value={displayedAmount.unit}
          onChange={input.selectUnit}
        />
      )}
      {/* Hidden, not removed, while the text is invalid, so that the sheet keeps its height. */}
      <Box aria-hidden={!parsed.value} style={{ opacity: parsed.value ? 1 : 0 }}>
        <NutrientTiles nutrients={getItemNutrients({ food, amount: displayedAmount })} />
      </Box>
    </>
  );
}
