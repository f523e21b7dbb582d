import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '../lib/createDateFormatter';
import { useTodayMs } from './useTodayMs';

/** Follows the device's locale, 24-hour setting and time zone. */
export function useDateFormatter(): DateFormatter {
  const [{ languageTag }] = useLocales();
  const [calendar] = useCalendars();
  const todayMs = useTodayMs();
  return useMemo(
    () => createDateFormatter({ languageTag, uses24hourClock: calendar.uses24hourClock, todayMs }),
    [languageTag, calendar, todayMs]
  );
}
