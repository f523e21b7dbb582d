import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { isSameYear } from 'date-fns/isSameYear';

/** The examples are for en-GB. A date outside the current year also shows its year. */
export interface DateFormatter {
  /** "Fri 8 Jan" */
  formatDay(timestamp: string): string;
  /** "Fri 8 Jan, 7:02" */
  formatDayAndTime(timestamp: string): string;
  /** "19 Oct", never with a year. */
  formatMonthDay(timeMs: number): string;
  /** "This week", "28 Dec – 3 Jan" */
  formatWeek(weekStartMs: number): string;
}

interface DateFormatterOptions {
  languageTag: string;
  /** Null for the locale's default. */
  uses24hourClock: boolean | null;
  todayMs: number;
}

export function createDateFormatter(options: DateFormatterOptions): DateFormatter {
  const { languageTag, uses24hourClock, todayMs } = options;
  const createDateFormat = (fields?: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'short', ...fields });

  const monthDayFormat = createDateFormat();
  const monthDayYearFormat = createDateFormat({ year: 'numeric' });
  const dayFormat = createDateFormat({ weekday: 'short' });
  const dayYearFormat = createDateFormat({ weekday: 'short', year: 'numeric' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });

  function formatDay(timestamp: string): string {
    const date = new Date(timestamp);
    return (isSameYear(date, todayMs) ? dayFormat : dayYearFormat).format(date);
  }

  function formatWeek(weekStartMs: number): string {
    if (isSameISOWeek(weekStartMs, todayMs)) return 'This week';
    const weekEnd = endOfISOWeek(weekStartMs);
    const endFormat = isSameYear(weekEnd, todayMs) ? monthDayFormat : monthDayYearFormat;
    return `${monthDayFormat.format(weekStartMs)} – ${endFormat.format(weekEnd)}`;
  }

  return {
    formatDay,
    formatDayAndTime: (timestamp) =>
      `${formatDay(timestamp)}, ${timeFormat.format(new Date(timestamp))}`,
    formatMonthDay: (timeMs) => monthDayFormat.format(timeMs),
    formatWeek,
  };
}
