import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updateDraft } from '../../store/draft.slice';
import { selectToday } from '../../store/environment.slice';
import type { DateKey } from '../../types/date.type';
import { Box } from '../Box';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { Chip } from '../Chip';

/** Shows the day of the open meal draft, and changes it. */
export function MealDateRow({ date }: { date: DateKey }) {
  const { t, formatRelativeDate } = useFormatter();
  const dispatch = useAppDispatch();
  const calendar = useSheet();
  const dateText = formatRelativeDate(date, useAppSelector(selectToday));
  return (
    <Box align="flex-start">
      <Chip
        aria-label={`${dateText}. ${t('meal.move')}`}
        icon="calendar-edit"
        label={dateText}
        onPress={calendar.open}
      />
      <CalendarSheet
        date={date}
        isVisible={calendar.isVisible}
        title={t('meal.move')}
        onClose={calendar.close}
        onSelect={selectedDate => dispatch(updateDraft({ date: selectedDate }))}
      />
    </Box>
  );
}
