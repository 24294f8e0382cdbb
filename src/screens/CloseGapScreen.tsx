import { useNavigation } from '@react-navigation/native';
import { Button } from '../components/Button';
import { GapContent } from '../components/CloseGap/GapContent';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { QueryFallback } from '../components/QueryFallback';
import { ScrollScreen } from '../components/Screen';
import { useFormatter } from '../hooks/useFormatter';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/environment.slice';
import { useGetDayGapsQuery } from '../store/gap.api';
import { selectWeightUnit } from '../store/preference.slice';

export function CloseGapScreen() {
  const { t } = useFormatter();
  return (
    <ScrollScreen header={<Header title={t('today.closeGap')} />} testID="close-gap-screen">
      <CloseGapBody />
    </ScrollScreen>
  );
}

function CloseGapBody() {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const date = useAppSelector(selectToday);
  const weightUnit = useAppSelector(selectWeightUnit);
  const query = useGetDayGapsQuery({ date, weightUnit });

  if (query.isError || query.currentData === undefined) {
    return <QueryFallback query={query} />;
  }
  if (query.currentData === null) {
    return (
      <EmptyState icon="target" message={t('gap.noGoals.message')} title={t('gap.noGoals.title')}>
        <Button label={t('today.setGoals')} onPress={() => navigation.navigate('Goals')} />
      </EmptyState>
    );
  }
  return <GapContent date={date} dayGaps={query.currentData} />;
}
