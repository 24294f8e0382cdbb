import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsVeryLargeText } from '../../hooks/useIsVeryLargeText';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { closeDraft, updateDraft } from '../../store/draft.slice';
import type { MealDraft } from '../../types/draft.type';
import type { Meal } from '../../types/meal.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { BackButton, HeaderBar } from '../Header';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MealMenu } from './MealMenu';
import { MealNameSheet } from './MealNameSheet';

export function MealBuilderHeader({ draft: { record: meal, isNew } }: { draft: MealDraft }) {
  const { t, formatMealName } = useFormatter();
  const dispatch = useAppDispatch();
  const menu = useSheet();
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const nameSheet = useSheet();
  const name = formatMealName(meal);

  async function changeMeal(changedMeal: Meal): Promise<void> {
    dispatch(updateDraft(changedMeal));
  }

  return (
    <HeaderBar>
      <BackButton />
      <Touchable
        aria-label={`${name}. ${t('meal.rename')}`}
        style={{ flex: 1 }}
        onPress={nameSheet.open}
      >
        <Box row gap="xs">
          <AppText numberOfLines={2} size={isVeryLargeText ? 'bar' : 'heading'}>
            {name}
          </AppText>
          {!isLargeText && <Icon color="muted" name="pencil-outline" size={20} />}
        </Box>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={t('common.optionsFor', { name })}
        onPress={menu.open}
      />
      <MealNameSheet meal={meal} sheet={nameSheet} onChange={changeMeal} />
      <MealMenu
        isNew={isNew}
        isVisible={menu.isVisible}
        meal={meal}
        onChange={changeMeal}
        onClose={menu.close}
        onDeleted={() => dispatch(closeDraft())}
      />
    </HeaderBar>
  );
}
