// Distances, durations and times as people read them.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '.';

/** An ISO time, or epoch milliseconds. */
type Time = string | number;

/** Metres under 1 km, otherwise kilometres with one decimal. */
export function formatDistance(metres: number): string {
  const value = Math.round(metres);
  return value < 1000
    ? i18n.t('units.metres', { value })
    : formatKm(metres / 1000);
}

export function formatKm(km: number, decimals = 1): string {
  const value = km.toLocaleString(i18n.language, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return i18n.t('units.kilometres', { value });
}

export function formatDuration(seconds: number): string {
  const total = seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0;
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  return i18n.t(parts.hours > 0 ? 'units.hours' : 'units.minutes', parts);
}

/** "just now", "4 minutes ago". */
export function formatAge(at: Time, now: number): string {
  return now - new Date(at).getTime() < 60_000
    ? i18n.t('units.justNow')
    : formatDistanceStrict(at, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

/** "14:05". */
export function formatTime(at: Time): string {
  return format(at, 'HH:mm');
}

/** "Today", "Yesterday", "Mon 9 Mar". */
export function formatDay(at: Time, now: number): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo <= 0) return i18n.t('units.today');
  if (daysAgo === 1) return i18n.t('units.yesterday');
  return format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today, 14:05". */
export function formatDayAndTime(at: Time, now: number): string {
  return i18n.t('units.dayAndTime', {
    day: formatDay(at, now),
    time: formatTime(at),
  });
}

/** "Locked · 80%", leaving out the facts that do not apply. */
export function joinFacts(facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}
