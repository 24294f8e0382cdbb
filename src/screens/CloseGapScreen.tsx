import { Button } from '../components/Button';
import { GapContent } from '../components/CloseGap/GapContent';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { useFormatter } from '../hooks/useFormatter';
import { useAppSelector } from '../hooks/useStore';
import type { RootScreenProps } from '../navigation/route.type';
import { selectToday } from '../store/environment.slice';
import { useGetDayGapsQuery } from '../store/gap.api';
import { selectWeightUnit } from '../store/preference.slice';

export function CloseGapScreen({ navigation }: RootScreenProps<'CloseGap'>) {
  const { t } = useFormatter();
  const date = useAppSelector(selectToday);
  const weightUnit = useAppSelector(selectWeightUnit);
  const query = useGetDayGapsQuery({ date, weightUnit });
  const dayGaps = query.isError ? undefined : query.currentData;

  return (
    <ScrollScreen header={<Header title={t('today.closeGap')} />} testID="close-gap-screen">
      {dayGaps === undefined && <QueryFallback query={query} />}
      {dayGaps === null && (
        <EmptyState icon="target" message={t('gap.noGoals.message')} title={t('gap.noGoals.title')}>
          <Button label={t('today.setGoals')} onPress={() => navigation.navigate('Goals')} />
        </EmptyState>
      )}
      {dayGaps && <GapContent date={date} dayGaps={dayGaps} />}
    </ScrollScreen>
  );
}
