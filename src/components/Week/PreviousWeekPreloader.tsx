import { useIsFocused } from '@react-navigation/native';
import { shiftDate } from '../../helpers/date.helper';
import { useGetWeekQuery } from '../../store/week.api';
import type { DateRange } from '../../types/date.type';

/** Caches the week before `week`, so that the arrow shows it in a single render. */
export function PreviousWeekPreloader({ week: { start, end } }: { week: DateRange }) {
  useGetWeekQuery(
    { start: shiftDate(start, -7), end: shiftDate(end, -7) },
    { skip: !useIsFocused() },
  );
  return null;
}
