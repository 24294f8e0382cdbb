import { listDates, shiftMonth } from '../../helpers/date.helper';
import { useFormatter } from '../../hooks/useFormatter';
import type { DateKey, DateRange } from '../../types/date.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';

interface MonthSwitcherProps {
  /** Any day of the month. */
  month: DateKey;
  onChange: (month: DateKey) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps) {
  const { t, formatDateTitle } = useFormatter();
  return (
    <Box row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('common.calendar.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Box fill>
        <AppText align="center" aria-live="polite" size="subheading">
          {formatDateTitle(month, 'monthWithYear')}
        </AppText>
      </Box>
      <IconButton
        icon="chevron-right"
        label={t('common.calendar.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Box>
  );
}

/** Hidden from screen readers, because each day speaks its own weekday. */
export function WeekdayRow({ week }: { week: DateRange }) {
  const { formatDateTitle } = useFormatter();
  return (
    <Box aria-hidden row paddingY="xxs">
      {listDates(week).map(date => (
        <AppText key={date} align="center" color="muted" size="caption" style={{ flex: 1 }}>
          {formatDateTitle(date, 'weekdayInitial')}
        </AppText>
      ))}
    </Box>
  );
}
