import { memoize, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { DateKey, DateRange } from '../types/date.type';
import { shiftDate } from './date.helper';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Calendar days and wall-clock times have no time zone, so all of them are formatted in UTC. */
export function createDateFormatter(t: TFunction, locale: string, uses24HourClock: boolean) {
  // Results are cached too, because Hermes formats each date through the platform's own library.
  const getDateFormat = memoize((style: DateStyle) => {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return memoize((date: DateKey) => dateFormat.format(new Date(`${date}T00:00:00Z`)));
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  function formatDate(date: DateKey, style: DateStyle): string {
    return getDateFormat(style)(date);
  }

  /** For a date that starts a line: most app languages write weekdays and months in lowercase. */
  function formatDateTitle(date: DateKey, style: DateStyle): string {
    return upperFirst(formatDate(date, style));
  }

  function formatDateRange({ start, end }: DateRange, style: DateStyle = 'short'): string {
    return `${formatDate(start, style)} – ${formatDate(end, style)}`;
  }

  /** A range with its years, or one date if the range is a single day. */
  function formatDates(range: DateRange): string {
    return range.start === range.end
      ? formatDate(range.start, 'shortWithYear')
      : formatDateRange(range, 'shortWithYear');
  }

  /** "Today", "Yesterday", "Tomorrow", or the date. */
  function formatRelativeDate(date: DateKey, today: DateKey): string {
    switch (date) {
      case today:
        return t('common.today');
      case shiftDate(today, -1):
        return t('common.yesterday');
      case shiftDate(today, 1):
        return t('common.tomorrow');
      default:
        return formatDateTitle(date, isSameYear(date, today) ? 'medium' : 'shortWithYear');
    }
  }

  function formatTime(minuteOfDay: number): string {
    return timeFormat.format(new Date(minuteOfDay * 60_000));
  }

  return {
    formatDate,
    formatDateTitle,
    formatDateRange,
    formatDates,
    formatRelativeDate,
    formatTime,
  };
}

function isSameYear(first: DateKey, second: DateKey): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
