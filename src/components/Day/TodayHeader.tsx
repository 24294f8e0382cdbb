import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectHour, selectToday } from '../../store/environment.slice';
import type { DateKey } from '../../types/date.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { BrandMark } from '../BrandMark';
import { IconButton } from '../Button';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { HeaderBar } from '../Header';

interface TodayHeaderProps {
  date: DateKey;
  onSelectDate: (date: DateKey) => void;
}

function getDayPart(hour: number) {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayHeader({ date, onSelectDate }: TodayHeaderProps) {
  const { t, formatDateTitle } = useFormatter();
  const today = useAppSelector(selectToday);
  const hour = useAppSelector(selectHour);
  const isLargeText = useIsLargeText();
  const calendar = useSheet();
  const isToday = date === today;

  return (
    <HeaderBar>
      {isToday && !isLargeText && <BrandMark />}
      {!isToday && (
        <IconButton
          icon="chevron-left"
          label={t('today.backToToday')}
          onPress={() => onSelectDate(today)}
        />
      )}
      <Box fill>
        {isToday && !isLargeText && (
          <AppText color="muted" size="caption">
            {t(`today.greeting.${getDayPart(hour)}`)}
          </AppText>
        )}
        <AppText role="heading" size="subheading">
          {formatDateTitle(date, isLargeText ? 'medium' : 'long')}
        </AppText>
      </Box>
      <IconButton
        icon="calendar-month-outline"
        label={t('today.chooseDay')}
        onPress={calendar.open}
      />
      <CalendarSheet
        date={date}
        isVisible={calendar.isVisible}
        title={t('today.chooseDay')}
        onClose={calendar.close}
        onSelect={onSelectDate}
      />
    </HeaderBar>
  );
}
