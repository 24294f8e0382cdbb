import { useGetDayQuery } from '../store/diary.api';
import { selectToday } from '../store/environment.slice';
import { useAppSelector } from './useStore';

/** Today's goals: `null` if none are set, and `undefined` until they have been read. */
export function useCurrentGoals() {
  const { data: day, isError, refetch } = useGetDayQuery(useAppSelector(selectToday));
  return { goals: day?.goals, isError, refetch };
}
