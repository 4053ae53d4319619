import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { formatCount } from './text';

/** Every date and time is shown and entered in this zone, whatever the zone of the device. */
const TIME_ZONE = 'America/Mexico_City';

/** A day as YYYY-MM-DD. */
export type CalendarDate = string;
/** A month as YYYY-MM. */
export type CalendarMonth = string;
/** A time as HH:mm. */
export type TimeOfDay = string;
/** A `Date` or an ISO 8601 timestamp with an offset. */
export type Instant = Date | string;
/** An instant, or a calendar date or month, which no zone conversion shifts. */
export type DateValue = Instant | CalendarDate | CalendarMonth;

const CALENDAR_VALUE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;
const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';
const MAX_RELATIVE_DAYS = 30;

/** Formats `value` in Spanish with a date-fns `pattern`. */
function formatDatePattern(value: DateValue, pattern: string): string {
  return typeof value === 'string' && CALENDAR_VALUE_PATTERN.test(value)
    ? format(parseISO(value), pattern, { locale: es })
    : format(toZonedTime(value, TIME_ZONE), pattern, { locale: es });
}

export function toCalendarDate(value: DateValue): CalendarDate {
  return formatDatePattern(value, CALENDAR_DATE_FORMAT);
}

export function toCalendarMonth(value: DateValue): CalendarMonth {
  return formatDatePattern(value, 'yyyy-MM');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getNextFullHour(now: Date): { date: CalendarDate; time: TimeOfDay } {
  const nextHour = addHours(now, 1);
  return { date: toCalendarDate(nextHour), time: formatDatePattern(nextHour, 'HH:00') };
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_FORMAT);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getMonthRange(month: CalendarMonth): {
  startDate: CalendarDate;
  endDate: CalendarDate;
} {
  return {
    startDate: `${month}-01`,
    endDate: format(endOfMonth(parseISO(month)), CALENDAR_DATE_FORMAT),
  };
}

/** Counts calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateValue, end: DateValue): number {
  return differenceInCalendarDays(parseISO(toCalendarDate(end)), parseISO(toCalendarDate(start)));
}

/** Returns the ISO timestamp of `time` on `date` in Mexico City. */
export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): string {
  return fromZonedTime(`${date}T${time}:00`, TIME_ZONE).toISOString();
}

/** Returns the ISO timestamp of the last second of `date` in Mexico City. */
export function getEndOfDay(date: CalendarDate): string {
  return fromZonedTime(`${date}T23:59:59`, TIME_ZONE).toISOString();
}

/** "17:30" */
export function formatTime(instant: Instant): TimeOfDay {
  return formatDatePattern(instant, 'HH:mm');
}

function getYearSuffix(value: DateValue): string {
  const year = formatDatePattern(value, 'yyyy');
  return getToday().startsWith(year) ? '' : ` de ${year}`;
}

/** "8 de enero", with the year when it is not the current one. */
export function formatDate(value: DateValue): string {
  return formatDatePattern(value, "d 'de' MMMM") + getYearSuffix(value);
}

/** "jueves 21 de enero", with the year when it is not the current one. */
export function formatLongDate(value: DateValue): string {
  return `${formatDatePattern(value, 'EEEE')} ${formatDate(value)}`;
}

/** "8 ene 2027" */
export function formatShortDate(value: DateValue): string {
  return formatDatePattern(value, 'd MMM yyyy');
}

/** "8 de enero, 17:30" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "enero" */
export function formatMonthName(value: DateValue): string {
  return formatDatePattern(value, 'MMMM');
}

/** "enero de 2027" */
export function formatMonth(value: DateValue): string {
  return formatDatePattern(value, "MMMM 'de' yyyy");
}

/** "hoy", "ayer", "mañana", "hace 3 días" or "en 3 días"; past 30 days, "el 8 de enero". */
export function formatRelativeDay(value: DateValue): string {
  const dayOffset = countDaysBetween(getToday(), value);
  if (dayOffset === 0) return 'hoy';
  if (dayOffset === -1) return 'ayer';
  if (dayOffset === 1) return 'mañana';
  if (Math.abs(dayOffset) > MAX_RELATIVE_DAYS) return `el ${formatDate(value)}`;
  return `${dayOffset < 0 ? 'hace' : 'en'} ${formatCount(Math.abs(dayOffset), 'día')}`;
}

/** "hace un momento", "hace 12 min" or "hace 3 h" for a past instant; then as `formatRelativeDay`. */
export function formatTimeAgo(instant: Instant): string {
  const minuteCount = differenceInMinutes(new Date(), instant);
  if (minuteCount < 1) return 'hace un momento';
  if (minuteCount < 60) return `hace ${minuteCount} min`;
  if (toCalendarDate(instant) === getToday()) return `hace ${Math.floor(minuteCount / 60)} h`;
  return formatRelativeDay(instant);
}

/** "30 min", "1 h" or "1 h 30 min" */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
