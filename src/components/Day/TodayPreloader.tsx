import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { waitForNextFrame } from '../../helpers/frame.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/route.type';
import { useGetLogAgainSuggestionsQuery } from '../../store/diary.api';
import { selectHour, selectToday } from '../../store/environment.slice';
import { preloadQueries } from '../../store/preload.thunk';

/** Once Today shows its own data, prepares the screens that are one tap away. */
export function TodayPreloader() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectHour);
  const { isSuccess, isFetching } = useGetLogAgainSuggestionsQuery({ today, hour });
  const isTodayReady = useIsFocused() && isSuccess && !isFetching;
  const hasPreloadedWeekRef = useRef(false);

  useEffect(() => {
    async function preloadScreens(signal: AbortSignal): Promise<void> {
      await waitForNextFrame();
      await dispatch(preloadQueries(signal));
      if (!signal.aborted && !hasPreloadedWeekRef.current) {
        hasPreloadedWeekRef.current = true;
        navigation.preload('Week');
      }
    }

    const controller = new AbortController();
    if (isTodayReady) {
      preloadScreens(controller.signal);
    }
    return () => controller.abort();
  }, [dispatch, isTodayReady, navigation]);

  return null;
}
