import { selectDraft } from '../store/draft.slice';
import { useFormatter } from './useFormatter';
import { useAppSelector } from './useStore';

export function useDraftName(): string {
  const { t, formatMealName } = useFormatter();
  return useAppSelector(state => {
    const { kind, record } = selectDraft(state);
    return kind === 'meal'
      ? formatMealName(record)
      : record.name.trim() || t(`meal.unnamed.${record.kind}`);
  });
}
