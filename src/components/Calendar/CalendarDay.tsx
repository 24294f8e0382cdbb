import type { DateData } from 'react-native-calendars';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { DateKey } from '../../types/date.type';
import type { ColorToken } from '../../types/theme.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Touchable } from '../Touchable';

interface CalendarDayProps {
  day: DateData;
  isSelected: boolean;
  isToday: boolean;
  hasMeals: boolean;
  onSelect: (date: DateKey) => void;
}

export function MealDot({ color }: { color: ColorToken }) {
  return <Box background={color} radius="pill" style={{ width: 6, height: 6 }} />;
}

export function CalendarDay({ day, isSelected, isToday, hasMeals, onSelect }: CalendarDayProps) {
  const { t, formatDate } = useFormatter();
  const { colors } = useTheme();
  const dateText = formatDate(day.dateString, 'full');
  const unselectedBackground = isToday ? colors.tint : colors.card;
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={hasMeals ? `${dateText}, ${t('common.calendar.hasMeals')}` : dateText}
      role="radio"
      onPress={() => onSelect(day.dateString)}
      style={{
        // Seven columns are narrower than the minimum target on a 320 dp screen.
        minWidth: 0,
        width: '100%',
        maxWidth: MIN_TOUCH_SIZE,
        paddingVertical: SPACING.xs,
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
      {hasMeals && (
        <Box style={{ position: 'absolute', bottom: 3, alignSelf: 'center' }}>
          <MealDot color={isSelected ? 'onPrimary' : 'primary'} />
        </Box>
      )}
    </Touchable>
  );
}
