import { useEffect } from 'react';
import { DayContent } from '../components/Day/DayContent';
import { TodayHeader } from '../components/Day/TodayHeader';
import { TodayPreloader } from '../components/Day/TodayPreloader';
import { ScrollScreen } from '../components/Screen';
import { useAppSelector } from '../hooks/useStore';
import type { TabScreenProps } from '../navigation/route.type';
import { selectToday } from '../store/environment.slice';
import type { DateKey } from '../types/date.type';

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>) {
  const today = useAppSelector(selectToday);
  const date = route.params?.date ?? today;

  // A day that was left open must not receive the next morning's meals.
  useEffect(() => navigation.setParams({ date: undefined }), [navigation, today]);

  function showDate(selectedDate: DateKey): void {
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  return (
    <ScrollScreen
      header={<TodayHeader date={date} onSelectDate={showDate} />}
      testID="today-screen"
    >
      <DayContent date={date} />
      <TodayPreloader />
    </ScrollScreen>
  );
}
