import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { GOAL_RANGES } from '../../constants/limits.constant';
import { CITATIONS } from '../../data/intake.data';
import type { GoalEditor } from '../../hooks/useGoalEditor';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { isCitationId } from '../../rules/intake.rule';
import type { GoalNutrient } from '../../types/nutrient.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { IconNote } from './IconNote';

interface GoalCardProps {
  editor: GoalEditor;
  nutrient: GoalNutrient;
}

/** One goal's field. A suggested goal shows its citation until the figure is edited. */
export function GoalCard({ editor: { control, suggestSheet }, nutrient }: GoalCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: source } = useController({ control, name: `${nutrient}Source` });

  function openSuggestSheet(): void {
    Keyboard.dismiss();
    suggestSheet.open({ nutrient });
  }

  return (
    <Card gap="sm" testID={`${nutrient}-goal`}>
      <Box row wrap gap="xs" justify="space-between">
        <AppText color={nutrient} size="heading">
          {t(`nutrients.${nutrient}.name`)}
        </AppText>
        <Button
          isRound
          aria-label={t(`goals.suggestFor.${nutrient}`)}
          icon="lightbulb-on-outline"
          label={t('goals.suggest')}
          variant="tinted"
          onPress={openSuggestSheet}
        />
      </Box>
      <FormField
        isLabelHidden
        selectTextOnFocus
        color={nutrient}
        control={control}
        enterKeyHint="done"
        hint={isCitationId(source.value) ? undefined : t('goals.range', GOAL_RANGES[nutrient])}
        inputMode="decimal"
        label={t(`nutrients.${nutrient}.name`)}
        name={nutrient}
        size="display"
        suffix={isLargeText ? 'g' : t('goals.gramsPerDay')}
        weight="bold"
        onChange={() => source.onChange(null)}
      />
      {isCitationId(source.value) && (
        <IconNote
          icon="book-open-variant"
          message={t('goals.source', { citation: CITATIONS[source.value].shortForm })}
        />
      )}
    </Card>
  );
}
