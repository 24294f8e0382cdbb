import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { useSaveMealMutation } from '../../store/diary.api';
import { selectToday } from '../../store/environment.slice';
import type { Day, Meal } from '../../types/meal.type';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { MealMenu } from '../Meal/MealMenu';
import { SectionTitle } from '../SectionTitle';
import { MealCard } from './MealCard';

export const MealSection = memo(function MealSection({ day: { date, meals } }: { day: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePlus = usePlusGate();
  const today = useAppSelector(selectToday);
  const { openMeal, openNewMeal } = useOpenDraft();
  const [saveMeal] = useSaveMealMutation();
  const menu = useSheet<Meal>();

  return (
    <>
      <SectionTitle title={t('today.meals')} />
      {meals.map(meal => (
        <MealCard key={meal.id} meal={meal} onOpen={openMeal} onOpenMenu={menu.open} />
      ))}
      {meals.length === 0 ? (
        <EmptyState
          icon="silverware-variant"
          title={date === today ? t('today.noMealsToday') : t('today.noMeals')}
        >
          <Button icon="plus" label={t('today.addFirstMeal')} onPress={() => openNewMeal(date)} />
        </EmptyState>
      ) : (
        <Button
          icon="share-variant-outline"
          label={t('today.shareDay')}
          variant="plain"
          onPress={() => requirePlus(() => navigation.navigate('ShareCard', { kind: 'day', date }))}
        />
      )}
      {menu.value && (
        <MealMenu
          isVisible={menu.isVisible}
          meal={menu.value}
          onChange={meal => saveMeal(meal).unwrap()}
          onClose={menu.close}
        />
      )}
    </>
  );
});
