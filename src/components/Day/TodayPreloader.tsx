import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getWeekRange } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/useStore';
import { useGetLogAgainSuggestionsQuery } from '../../store/diary.api';
import { selectDeviceLocale, selectHour, selectToday } from '../../store/environment.slice';
import { useGetDayGapsQuery } from '../../store/gap.api';
import { useListLabelFoodsQuery } from '../../store/labelFood.api';
import { selectIsPlusActive, selectWeightUnit } from '../../store/preference.slice';
import { useListSavedMealsQuery } from '../../store/savedMeal.api';
import { useGetRecentFoodsQuery } from '../../store/search.api';
import { useGetWeekQuery } from '../../store/week.api';

/** Lets Today paint before the reads begin. */
const PRELOAD_DELAY_MS = 150;

/** Once Today has its own data, reads that of the screens one tap away. */
export function TodayPreloader() {
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectHour);
  const { isSuccess, isFetching } = useGetLogAgainSuggestionsQuery({ today, hour });
  const isTodayReady = useIsFocused() && isSuccess && !isFetching;
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasWaited(isTodayReady), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isTodayReady]);

  return isTodayReady && hasWaited ? <NextScreenQueries /> : null;
}

function NextScreenQueries() {
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const weightUnit = useAppSelector(selectWeightUnit);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  useGetRecentFoodsQuery();
  useListSavedMealsQuery();
  useListLabelFoodsQuery();
  useGetWeekQuery(getWeekRange(today, regionCode));
  useGetDayGapsQuery({ date: today, weightUnit }, { skip: !isPlusActive });
  return null;
}
