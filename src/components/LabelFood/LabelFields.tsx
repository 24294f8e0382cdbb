import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NUTRIENTS } from '../../constants/food.constant';
import { LABEL_BASES } from '../../constants/meal.constant';
import type { LabelForm, LabelValues } from '../../types/labelFood.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Card } from '../Card';
import { FormField } from '../FormField';
import { PillSwitch } from '../PillSwitch';

export function LabelFields({ control }: { control: Control<LabelForm, unknown, LabelValues> }) {
  const { t } = useTranslation();
  const { field: basis } = useController({ control, name: 'basis' });
  return (
    <Card gap="md">
      <FormField control={control} label={t('common.name')} name="name" />
      <Box gap="xs">
        <AppText weight="semibold">{t('labelFood.basis')}</AppText>
        <PillSwitch
          label={t('labelFood.basis')}
          options={LABEL_BASES.map(value => ({ value, label: t(`labelFood.bases.${value}`) }))}
          value={basis.value}
          onChange={basis.onChange}
        />
      </Box>
      {basis.value === 'serving' && (
        <FormField
          control={control}
          hint={t('labelFood.servingSizeHint')}
          inputMode="decimal"
          label={t('labelFood.servingSize')}
          name="servingGrams"
          suffix="g"
        />
      )}
      {NUTRIENTS.map(nutrient => (
        <FormField
          key={nutrient}
          control={control}
          inputMode="decimal"
          label={nutrient === 'kcal' ? t('labelFood.calories') : t(`nutrients.${nutrient}.name`)}
          name={nutrient}
          placeholder={t('nutrients.unknown')}
          suffix={nutrient === 'kcal' ? 'kcal' : 'g'}
        />
      ))}
    </Card>
  );
}
