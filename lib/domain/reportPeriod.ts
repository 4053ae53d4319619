import {
  addCalendarMonths,
  type CalendarDate,
  type CalendarMonth,
  formatMonth,
  formatShortDate,
  getMonthRange,
  toCalendarMonth,
} from './dates';

/** A range of days that includes both ends. */
export interface ReportPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'custom'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

function getYearRange(date: CalendarDate): ReportPeriod {
  return { startDate: `${getYear(date)}-01-01`, endDate: `${getYear(date)}-12-31` };
}

function isSamePeriod(first: ReportPeriod, second: ReportPeriod): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function getPresetPeriod(
  preset: Exclude<PeriodPreset, 'custom'>,
  today: CalendarDate,
): ReportPeriod {
  if (preset === 'thisYear') return getYearRange(today);
  return getMonthRange(addCalendarMonths(toCalendarMonth(today), preset === 'lastMonth' ? -1 : 0));
}

/** "en enero de 2027", "en 2027", "el 5 ene 2027" or "del 5 ene 2027 al 20 feb 2027" */
export function formatPeriod(period: ReportPeriod): string {
  const { startDate, endDate } = period;
  if (isSamePeriod(period, getMonthRange(toCalendarMonth(startDate)))) {
    return `en ${formatMonth(startDate)}`;
  }
  if (isSamePeriod(period, getYearRange(startDate))) return `en ${getYear(startDate)}`;
  if (startDate === endDate) return `el ${formatShortDate(startDate)}`;
  return `del ${formatShortDate(startDate)} al ${formatShortDate(endDate)}`;
}

export function isMonthInPeriod(month: CalendarMonth, period: ReportPeriod): boolean {
  return toCalendarMonth(period.startDate) <= month && month <= toCalendarMonth(period.endDate);
}
