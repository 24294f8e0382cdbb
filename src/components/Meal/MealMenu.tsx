import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useQuickLog } from '../../hooks/useQuickLog';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { useWriteFeedback } from '../../hooks/useWriteFeedback';
import { useRemoveMealMutation, useRestoreMealMutation } from '../../store/diary.api';
import { selectToday } from '../../store/environment.slice';
import type { DateKey } from '../../types/date.type';
import type { Meal } from '../../types/meal.type';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { MenuSheet, type MenuAction } from '../MenuSheet';
import { PlusBadge } from '../PlusBadge';
import { FavoriteNameSheet } from './FavoriteNameSheet';
import { MealNameSheet } from './MealNameSheet';

interface MealMenuProps {
  meal: Meal;
  /** A meal that has never been saved cannot be logged again, shared or deleted. */
  isNew?: boolean;
  isVisible: boolean;
  onClose: () => void;
  /** Receives the renamed or moved meal. */
  onChange: (meal: Meal) => Promise<unknown>;
  onDeleted?: () => void;
}

export function MealMenu({ meal, isNew, isVisible, onClose, onChange, onDeleted }: MealMenuProps) {
  const { t, formatMealName, formatDate } = useFormatter();
  const navigation = useNavigation();
  const requirePlus = usePlusGate();
  const quickLog = useQuickLog();
  const { reportWrite } = useWriteFeedback();
  const today = useAppSelector(selectToday);
  const [removeMeal] = useRemoveMealMutation();
  const [restoreMeal] = useRestoreMealMutation();
  const nameSheet = useSheet();
  const calendar = useSheet();
  const favoriteSheet = useSheet();
  const name = formatMealName(meal);

  function moveMeal(date: DateKey): void {
    reportWrite(onChange({ ...meal, date }), () => ({
      message: t('meal.moved', { date: formatDate(date, 'long') }),
    }));
  }

  async function deleteMeal(): Promise<void> {
    const isDeleted = await reportWrite(removeMeal(meal.id).unwrap(), storedMeal => ({
      message: t('common.deleted', { name }),
      onUndo: () => restoreMeal(storedMeal).unwrap(),
    }));
    if (isDeleted) {
      onDeleted?.();
    }
  }

  const editActions: MenuAction[] = [
    { icon: 'pencil-outline', title: t('common.rename'), onPress: nameSheet.open },
    { icon: 'calendar-arrow-right', title: t('meal.move'), onPress: calendar.open },
    { icon: 'bookmark-plus-outline', title: t('meal.saveAsFavorite'), onPress: favoriteSheet.open },
  ];
  const storedMealActions: MenuAction[] = [
    {
      icon: 'repeat',
      title: t('meal.logAgainToday'),
      onPress: () => quickLog({ kind: 'meal', date: today, meal }),
    },
    {
      icon: 'share-variant-outline',
      title: t('common.share'),
      trailing: <PlusBadge />,
      onPress: () => requirePlus(() => navigation.navigate('ShareCard', { kind: 'meal', meal })),
    },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: deleteMeal,
    },
  ];

  return (
    <>
      <MenuSheet
        actions={isNew ? editActions : [...editActions, ...storedMealActions]}
        isVisible={isVisible}
        title={name}
        onClose={onClose}
      />
      <MealNameSheet
        meal={meal}
        sheet={nameSheet}
        onChange={title => onChange({ ...meal, ...title })}
      />
      <FavoriteNameSheet meal={meal} sheet={favoriteSheet} />
      <CalendarSheet
        date={meal.date}
        isVisible={calendar.isVisible}
        title={t('meal.move')}
        onClose={calendar.close}
        onSelect={moveMeal}
      />
    </>
  );
}
