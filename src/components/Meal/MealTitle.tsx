import { memo } from 'react';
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

type MealTitleProps = Pick<Meal, 'name' | 'period'> & { subtitle?: string };

/** The name of the draft's meal in a header. Pressing it renames the meal. */
export const MealTitle = memo(function MealTitle({ name, period, subtitle }: MealTitleProps) {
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
            {formatMealName({ name, period })}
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
        meal={{ name, period }}
        sheet={nameSheet}
        onChange={async title => dispatch(updateDraft(title))}
      />
    </>
  );
});
