import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type DateData } from 'react-native-calendars';
import { SPACING } from '../../constants/layout.constant';
import { getWeekRange, parseDateKey } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { useListLoggedDatesQuery } from '../../store/calendar.api';
import { selectDeviceLocale, selectToday } from '../../store/environment.slice';
import type { DateKey } from '../../types/date.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import type { OverlayControls } from '../Overlay';
import { Sheet, SheetBody } from '../Sheet';
import { CalendarDay, MealDot } from './CalendarDay';
import { MonthSwitcher, WeekdayRow } from './CalendarHeader';

interface MonthPickerProps {
  date: DateKey;
  onSelect: (date: DateKey) => void;
}

type CalendarSheetProps = MonthPickerProps & OverlayControls & { title: string };

/** Picks a day and closes. */
export function CalendarSheet({ date, onSelect, ...props }: CalendarSheetProps) {
  function selectDate(selectedDate: DateKey): void {
    onSelect(selectedDate);
    props.onClose();
  }

  return (
    <Sheet {...props}>
      <MonthPicker date={date} onSelect={selectDate} />
    </Sheet>
  );
}

function MonthPicker({ date, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useAppSelector(selectToday);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  const [visibleMonth, setVisibleMonth] = useState(date);
  const { data: loggedDates = [] } = useListLoggedDatesQuery();
  const week = getWeekRange(today, regionCode);

  function renderDay({ date: day }: { date?: DateData }) {
    return day ? (
      <CalendarDay
        day={day}
        hasMeals={loggedDates.includes(day.dateString)}
        isSelected={day.dateString === date}
        isToday={day.dateString === today}
        onSelect={onSelect}
      />
    ) : null;
  }

  return (
    <SheetBody
      footer={<Button label={t('common.today')} variant="tinted" onPress={() => onSelect(today)} />}
    >
      <MonthSwitcher month={visibleMonth} onChange={setVisibleMonth} />
      <Box style={{ marginHorizontal: -SPACING.md }}>
        <Calendar
          // A mounted calendar announces each change of month in English.
          key={visibleMonth}
          hideExtraDays
          current={visibleMonth}
          customHeader={() => <WeekdayRow week={week} />}
          dayComponent={renderDay}
          firstDay={parseDateKey(week.start).getDay()}
          // A fixed height for six weeks keeps the arrows still from one month to the next.
          style={{ minHeight: 340, paddingLeft: 0, paddingRight: 0 }}
          theme={{ calendarBackground: colors.card, weekVerticalMargin: SPACING.xxs }}
        />
      </Box>
      <Box aria-hidden row gap="xs" justify="center">
        <MealDot color="primary" />
        <AppText color="muted" size="caption">
          {t('common.calendar.hasMeals')}
        </AppText>
      </Box>
    </SheetBody>
  );
}
