import { useState } from 'react';
import { validateAmount } from '../rules/amount.rule';
import { parseAmount, stepAmount, switchUnit } from '../rules/amountInput.rule';
import type { Amount, FoodAmount, Unit } from '../types/food.type';
import type { Parsed } from '../types/input.type';
import { useFormatter } from './useFormatter';

export type AmountInput = ReturnType<typeof useAmountInput>;

/** The state of an amount field with its steppers and its unit switch. */
export function useAmountInput({ food, amount: initialAmount }: FoodAmount) {
  const { formatInputNumber, getUnitNames } = useFormatter();
  const [selectedAmount, setSelectedAmount] = useState(initialAmount);
  // `null` until the user types, so that an untouched amount keeps its full precision.
  const [typedText, setTypedText] = useState<string | null>(null);

  function parseInput(): Parsed<Amount> {
    if (typedText === null) {
      const error = validateAmount({ food, amount: selectedAmount });
      return error ? { error } : { value: selectedAmount };
    }
    return parseAmount(typedText, { food, selectedUnit: selectedAmount.unit, getUnitNames });
  }

  const parsed = parseInput();
  const displayedAmount = parsed.value ?? selectedAmount;

  function selectAmount(amount: Amount): void {
    setSelectedAmount(amount);
    setTypedText(null);
  }

  /** Typing "150" and then choosing grams means 150 g, so a typed bare number is kept. */
  function selectUnit(unit: Unit): void {
    if (typedText !== null && /[\d½¼¾]\s*$/.test(typedText)) {
      setSelectedAmount({ ...selectedAmount, unit });
    } else if (unit !== displayedAmount.unit) {
      selectAmount(switchUnit({ food, amount: displayedAmount }, unit));
    }
  }

  return {
    food,
    parsed,
    /** The parsed amount, or the last selected one while the text is invalid. */
    displayedAmount,
    text: typedText ?? formatInputNumber(selectedAmount.quantity),
    setText: setTypedText,
    selectAmount,
    selectUnit,
    stepQuantity: (direction: 1 | -1) => selectAmount(stepAmount(displayedAmount, direction)),
  };
}
