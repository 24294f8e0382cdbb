import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsVeryLargeText } from '../../hooks/useIsVeryLargeText';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { updateDraft } from '../../store/draft.slice';
import type { Meal } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MealNameSheet } from './MealNameSheet';

/** The name of the draft's meal in a header. Pressing it renames the meal. */
export function MealTitle({ meal, subtitle }: { meal: Meal; subtitle?: string }) {
  const { t, formatMealName } = useFormatter();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const nameSheet = useSheet();

  return (
    <>
      <Touchable
        accessibilityHint={t('meal.rename')}
        style={{ flex: 1 }}
        testID="meal-title"
        onPress={nameSheet.open}
      >
        <Box row gap="xs">
          <AppText numberOfLines={2} size={isVeryLargeText ? 'bar' : 'heading'}>
            {formatMealName(meal)}
          </AppText>
          {!isLargeText && <Icon color="muted" name="pencil-outline" size={20} />}
        </Box>
        {subtitle !== undefined && (
          <AppText color="muted" size={isLargeText ? 'tab' : 'caption'}>
            {subtitle}
          </AppText>
        )}
      </Touchable>
      <MealNameSheet
        meal={meal}
        sheet={nameSheet}
        onChange={async changedMeal => dispatch(updateDraft(changedMeal))}
      />
    </>
  );
}
