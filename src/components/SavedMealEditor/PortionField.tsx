import { useState } from 'react';
import { INVALID_PORTION_COUNT } from '../../constants/savedMeal.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidFieldFocus } from '../../hooks/useInvalidFieldFocus';
import { useAppDispatch } from '../../hooks/useStore';
import { convertBatchToFood } from '../../rules/savedMeal.rule';
import { parsePortionCount, stepPortionCount } from '../../rules/savedMealForm.rule';
import { updateDraft } from '../../store/draft.slice';
import type { SavedMeal } from '../../types/savedMeal.type';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { TextField } from '../TextField';

export function PortionField({ batch }: { batch: SavedMeal }) {
  const { t, formatInputError, formatInputNumber, formatNamedGrams } = useFormatter();
  const dispatch = useAppDispatch();
  const { inputRef } = useInvalidFieldFocus('portions');
  const [text, setText] = useState(
    batch.portions === INVALID_PORTION_COUNT ? '' : formatInputNumber(batch.portions),
  );
  const { error } = parsePortionCount(text);

  function changeText(nextText: string): void {
    setText(nextText);
    dispatch(updateDraft({ portions: parsePortionCount(nextText).value ?? INVALID_PORTION_COUNT }));
  }

  function stepCount(direction: 1 | -1): void {
    changeText(formatInputNumber(stepPortionCount(text, direction)));
  }

  function describePortion(): string {
    const { nutrients } = convertBatchToFood(batch);
    return t('saved.editor.portionHint', {
      protein: formatNamedGrams(nutrients, 'protein'),
      fiber: formatNamedGrams(nutrients, 'fiber'),
    });
  }

  const stepButtons = (
    <Box row gap="xs" padding="xs">
      <IconButton
        isRound
        icon="minus"
        label={t('saved.editor.fewerPortions')}
        variant="tinted"
        onPress={() => stepCount(-1)}
      />
      <IconButton
        isRound
        icon="plus"
        label={t('saved.editor.morePortions')}
        variant="tinted"
        onPress={() => stepCount(1)}
      />
    </Box>
  );
  return (
    <TextField
      ref={inputRef}
      selectTextOnFocus
      accessory={stepButtons}
      enterKeyHint="done"
      error={error && formatInputError(error)}
      hint={!error && batch.items.length > 0 ? describePortion() : undefined}
      inputMode="numeric"
      label={t('saved.editor.portions')}
      size="heading"
      value={text}
      weight="bold"
      onChangeText={changeText}
    />
  );
}
