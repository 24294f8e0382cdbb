import { MIN_TOUCH_SIZE } from '../../constants/layout.constant';
import { listDates, shiftMonth } from '../../helpers/date.helper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { DateKey, DateRange } from '../../types/date.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';

/** Fits a year or a short month name. */
const LABEL_WIDTH = 43;

const STEPS = {
  year: {
    monthCount: 12,
    dateStyle: 'year',
    previousKey: 'common.calendar.previousYear',
    nextKey: 'common.calendar.nextYear',
  },
  month: {
    monthCount: 1,
    dateStyle: 'month',
    previousKey: 'common.calendar.previousMonth',
    nextKey: 'common.calendar.nextMonth',
  },
} as const;

interface MonthSwitcherProps {
  /** Any day of the month. */
  month: DateKey;
  onChange: (month: DateKey) => void;
}

export function MonthSwitcher(props: MonthSwitcherProps) {
  const { formatDate } = useFormatter();
  useAnnouncement(formatDate(props.month, 'monthWithYear'));
  return (
    <Box row wrap gap="sm">
      <DateStepper step="month" {...props} />
      <DateStepper step="year" {...props} />
    </Box>
  );
}

function DateStepper({ step, month, onChange }: MonthSwitcherProps & { step: keyof typeof STEPS }) {
  const { t, formatDateTitle } = useFormatter();
  const { fontScale } = useWindowSize();
  const { monthCount, dateStyle, previousKey, nextKey } = STEPS[step];
  // The width does not depend on the label, so the arrows stay still from one month to the next.
  const flexBasis = 2 * MIN_TOUCH_SIZE + LABEL_WIDTH * fontScale;
  return (
    <Box row background="tint" radius="pill" style={{ flexBasis, flexGrow: 1 }}>
      <IconButton
        icon="chevron-left"
        label={t(previousKey)}
        variant="plain"
        onPress={() => onChange(shiftMonth(month, -monthCount))}
      />
      <Box fill>
        <AppText align="center" weight="bold">
          {formatDateTitle(month, dateStyle)}
        </AppText>
      </Box>
      <IconButton
        icon="chevron-right"
        label={t(nextKey)}
        variant="plain"
        onPress={() => onChange(shiftMonth(month, monthCount))}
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
