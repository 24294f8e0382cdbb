import type { DateData } from 'react-native-calendars';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { DateKey } from '../../types/date.type';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface CalendarDayProps {
  day: DateData;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: DateKey) => void;
}

export function CalendarDay({ day, isSelected, isToday, onSelect }: CalendarDayProps) {
  const { formatDate } = useFormatter();
  const { colors } = useTheme();
  const unselectedBackground = isToday ? colors.tint : colors.card;
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={formatDate(day.dateString, 'full')}
      role="radio"
      onPress={() => onSelect(day.dateString)}
      style={{
        // Seven columns are narrower than the minimum target on a 320 dp screen.
        minWidth: 0,
        width: '100%',
        maxWidth: MIN_TOUCH_SIZE,
        borderRadius: RADII.pill,
        backgroundColor: isSelected ? colors.primary : unselectedBackground,
      }}
    >
      <AppText
        align="center"
        color={isSelected ? 'onPrimary' : 'text'}
        weight={isSelected || isToday ? 'bold' : 'regular'}
      >
        {day.day}
      </AppText>
    </Touchable>
  );
}
