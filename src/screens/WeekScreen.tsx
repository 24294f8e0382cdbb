import { useState } from 'react';
import { DeferredContent } from '../components/DeferredContent';
import { Header } from '../components/Header';
import { InsightsContent } from '../components/Insights/InsightsContent';
import { InsightsPreview } from '../components/Insights/InsightsPreview';
import { PillSwitch } from '../components/PillSwitch';
import { ScrollScreen } from '../components/Screen';
import { WeekContent } from '../components/Week/WeekContent';
import { WeekHeader } from '../components/Week/WeekHeader';
import { useFormatter } from '../hooks/useFormatter';
import { useSelectedWeek } from '../hooks/useSelectedWeek';
import { useAppSelector } from '../hooks/useStore';
import type { TabScreenProps } from '../navigation/route.type';
import { selectIsPlusActive } from '../store/preference.slice';

/** Today preloads this tab. It then renders at low priority, so that a tap can interrupt it. */
export function WeekScreen({ navigation }: TabScreenProps<'Week'>) {
  const [isPreloaded] = useState(() => !navigation.isFocused());
  return isPreloaded ? (
    <DeferredContent>
      <WeekPage />
    </DeferredContent>
  ) : (
    <WeekPage />
  );
}

function WeekPage() {
  const { t } = useFormatter();
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const { week, currentWeek, selectDate } = useSelectedWeek();
  const [view, setView] = useState<'week' | 'insights'>('week');
  const header =
    view === 'week' ? (
      <WeekHeader currentWeek={currentWeek} week={week} onSelectDate={selectDate} />
    ) : (
      <Header isTab title={t('insights.title')} />
    );

  return (
    <ScrollScreen header={header} testID="week-screen">
      <PillSwitch
        label={t('week.view')}
        options={[
          { value: 'week', label: t('common.tabs.week') },
          { value: 'insights', label: t('insights.title') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'week' && <WeekContent range={week} />}
      {view === 'insights' && (isPlusActive ? <InsightsContent /> : <InsightsPreview />)}
    </ScrollScreen>
  );
}
