import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import type { DayRange } from '../../api/reports';

const MAX_DAY_COUNT = 366;

const toRange = (from: Date, to: Date): DayRange => ({
  from: format(from, 'yyyy-MM-dd'),
  to: format(to, 'yyyy-MM-dd'),
});

export const PRESET_NAMES = ['thisMonth', 'lastMonth', 'thisYear'] as const;

export function createPresetRanges(today: string): Record<(typeof PRESET_NAMES)[number], DayRange> {
  const date = parseISO(today);
  const monthAgo = subMonths(date, 1);
  return {
    thisMonth: toRange(startOfMonth(date), date),
    lastMonth: toRange(startOfMonth(monthAgo), endOfMonth(monthAgo)),
    thisYear: toRange(startOfYear(date), date),
  };
}

/** Returns the reason for which the server would refuse the range. */
export function findRangeProblem({ from, to }: DayRange) {
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  if (dayCount < 1) return 'range_reversed';
  return dayCount > MAX_DAY_COUNT ? 'range_too_long' : undefined;
}
