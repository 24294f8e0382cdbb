import { useIsFocused } from '@react-navigation/native';
import { getRecentRange } from '../helpers/date.helper';
import { selectDeviceLocale, selectToday } from '../store/environment.slice';
import { useGetInsightsQuery, useGetStreaksQuery } from '../store/insights.api';
import { selectIsPlusActive } from '../store/preference.slice';
import { useAppSelector } from './useStore';

/** Reads the last `dayCount` days and the streaks, with Plus and while the screen has focus. */
export function useInsights(dayCount: number) {
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const skip = !useIsFocused() || !isPlusActive;
  const range = getRecentRange(today, dayCount);
  // Reads run in this order, so the trends never wait for the streaks of the whole diary.
  const insightsQuery = useGetInsightsQuery({ range, regionCode }, { skip });
  const streaksQuery = useGetStreaksQuery(today, { skip });
  return { insightsQuery, streaksQuery };
}
