import { compact } from 'es-toolkit';
import { shiftDate } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsVeryLargeText } from '../../hooks/useIsVeryLargeText';
import { useSheet } from '../../hooks/useSheet';
import { useSummaryFormatter } from '../../hooks/useSummaryFormatter';
import type { DateKey, DateRange } from '../../types/date.type';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { HeaderBar } from '../Header';
import { Touchable } from '../Touchable';

interface WeekHeaderProps {
  week: DateRange;
  currentWeek: DateRange;
  onSelectDate: (date: DateKey) => void;
}

export function WeekHeader({ week, currentWeek, onSelectDate }: WeekHeaderProps) {
  const { t } = useFormatter();
  const { formatWeekRange } = useSummaryFormatter();
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const calendar = useSheet();
  const relativeNames = {
    [shiftDate(currentWeek.start, -7)]: t('week.lastWeek'),
    [currentWeek.start]: t('week.thisWeek'),
    [shiftDate(currentWeek.start, 7)]: t('week.comingWeek'),
  };
  const relativeName = relativeNames[week.start];
  const title = formatWeekRange(week);

  return (
    <HeaderBar>
      <IconButton
        icon="chevron-left"
        label={t('week.previous.week')}
        onPress={() => onSelectDate(shiftDate(week.start, -7))}
      />
      <Touchable
        aria-label={compact([relativeName, title, t('week.chooseWeek')]).join(', ')}
        style={{ flex: 1 }}
        onPress={calendar.open}
      >
        {relativeName !== undefined && !isLargeText && (
          <AppText align="center" color="muted" size="caption">
            {relativeName}
          </AppText>
        )}
        <AppText align="center" size={isVeryLargeText ? 'bar' : 'subheading'}>
          {title}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('week.next.week')}
        onPress={() => onSelectDate(shiftDate(week.start, 7))}
      />
      <CalendarSheet
        date={week.start}
        isVisible={calendar.isVisible}
        title={t('week.chooseWeek')}
        onClose={calendar.close}
        onSelect={onSelectDate}
      />
    </HeaderBar>
  );
}
