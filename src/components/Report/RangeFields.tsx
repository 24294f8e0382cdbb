import { MAX_REPORT_DAY_COUNT } from '../../constants/report.constant';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSheet } from '../../hooks/useSheet';
import { isRangeTooLong, setRangeBound } from '../../rules/reportRange.rule';
import type { DateRange } from '../../types/date.type';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Box } from '../Box';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const BOUNDS = ['start', 'end'] as const;

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeFields({ range, onChange }: RangeFieldsProps) {
  const { t, formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const calendar = useSheet<keyof DateRange>();
  const editedBound = calendar.value ?? 'start';

  return (
    <>
      <Box align="stretch" gap="sm" row={!isLargeText}>
        {BOUNDS.map(bound => (
          <Touchable
            key={bound}
            style={!isLargeText && { flex: 1 }}
            onPress={() => calendar.open(bound)}
          >
            <Card padding="sm" style={{ flexGrow: 1 }}>
              <Box row gap="xs">
                <Icon name="calendar-month-outline" size={18} />
                <AppText color="muted" size="caption">
                  {t(`report.bounds.${bound}`)}
                </AppText>
              </Box>
              <AppText weight="semibold">{formatDate(range[bound], 'shortWithYear')}</AppText>
            </Card>
          </Touchable>
        ))}
      </Box>
      {isRangeTooLong(range) ? (
        <Banner message={t('report.tooLong', { max: MAX_REPORT_DAY_COUNT })} tone="danger" />
      ) : (
        <AppText align="center" color="muted" size="caption">
          {t('report.limit', { max: MAX_REPORT_DAY_COUNT })}
        </AppText>
      )}
      <CalendarSheet
        date={range[editedBound]}
        isVisible={calendar.isVisible}
        title={t(`report.bounds.${editedBound}`)}
        onClose={calendar.close}
        onSelect={date => onChange(setRangeBound(range, editedBound, date))}
      />
    </>
  );
}
