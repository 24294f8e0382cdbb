import { useEffect, useState } from 'react';
import { getWeekRange, isDateInRange } from '../helpers/date.helper';
import { selectDeviceLocale, selectToday } from '../store/environment.slice';
import type { DateKey } from '../types/date.type';
import { useAppSelector } from './useStore';

/** The week on screen. Each new day starts on the current week. */
export function useSelectedWeek() {
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const [selectedDate, setSelectedDate] = useState<DateKey | null>(null);
  const currentWeek = getWeekRange(today, regionCode);

  useEffect(() => setSelectedDate(null), [today]);

  function selectDate(date: DateKey): void {
    setSelectedDate(isDateInRange(date, currentWeek) ? null : date);
  }

  return { week: getWeekRange(selectedDate ?? today, regionCode), currentWeek, selectDate };
}
