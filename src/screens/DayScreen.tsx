import { Button } from '../components/Button';
import { DayContent } from '../components/Day/DayContent';
import { Header } from '../components/Header';
import { ScrollScreen } from '../components/Screen';
import { useFormatter } from '../hooks/useFormatter';
import { useOpenDraft } from '../hooks/useOpenDraft';
import type { RootScreenProps } from '../navigation/route.type';

export function DayScreen({ route }: RootScreenProps<'Day'>) {
  const { date } = route.params;
  const { t, formatDateTitle } = useFormatter();
  const { openNewMeal } = useOpenDraft();
  return (
    <ScrollScreen
      footer={<Button icon="plus" label={t('meal.add')} onPress={() => openNewMeal(date)} />}
      header={<Header title={formatDateTitle(date, 'long')} />}
      testID="day-screen"
    >
      <DayContent date={date} />
    </ScrollScreen>
  );
}
