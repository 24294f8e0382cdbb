import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { closeDraft, updateDraft } from '../../store/draft.slice';
import type { MealDraft } from '../../types/draft.type';
import { IconButton } from '../Button';
import { BackButton, HeaderBar } from '../Header';
import { MealMenu } from './MealMenu';
import { MealTitle } from './MealTitle';

export function MealBuilderHeader({ draft: { record: meal, isNew } }: { draft: MealDraft }) {
  const { t, formatMealName } = useFormatter();
  const dispatch = useAppDispatch();
  const menu = useSheet();

  return (
    <HeaderBar>
      <BackButton />
      <MealTitle name={meal.name} period={meal.period} />
      <IconButton
        icon="dots-horizontal"
        label={t('common.optionsFor', { name: formatMealName(meal) })}
        onPress={menu.open}
      />
      <MealMenu
        isNew={isNew}
        isVisible={menu.isVisible}
        meal={meal}
        onChange={async changedMeal => dispatch(updateDraft(changedMeal))}
        onClose={menu.close}
        onDeleted={() => dispatch(closeDraft())}
      />
    </HeaderBar>
  );
}
