import { useIsFocused } from '@react-navigation/native';
import { useGetWeekQuery } from '../store/week.api';
import type { DateRange } from '../types/date.type';

/** Reads a week while its screen has focus. Without focus, `data` keeps the last result. */
export function useWeek(range: DateRange) {
  return useGetWeekQuery(range, { skip: !useIsFocused() });
}
