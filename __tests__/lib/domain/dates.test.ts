import {
  addCalendarDays,
  addCalendarMonths,
  combineDateAndTime,
  formatDate,
  formatDuration,
  formatLongDate,
  formatMonth,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  getEndOfDay,
  getMonthRange,
  getToday,
  getNextFullHour,
} from '@/lib/domain/dates';

// 19:30 on 31 March in Mexico City, and already 1 April in UTC.
const NOW = '2027-04-01T01:30:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe('calendar dates', () => {
  it('takes today from Mexico City', () => {
    expect(getToday()).toBe('2027-03-31');
  });

  it('never shifts a calendar date to the previous day', () => {
    expect(formatLongDate('2027-03-01')).toBe('lunes 1 de marzo');
  });

  it('never shifts a calendar month to the previous month', () => {
    expect(formatMonth('2027-03')).toBe('marzo de 2027');
  });

  it('names the year of a date in another year', () => {
    expect(formatDate('2026-12-31')).toBe('31 de diciembre de 2026');
  });

  it('adds days across the end of a month', () => {
    expect(addCalendarDays('2027-02-28', 1)).toBe('2027-03-01');
  });

  it('subtracts months across the start of a year', () => {
    expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('instants', () => {
  it('shows the time of Mexico City', () => {
    expect(formatTime(NOW)).toBe('19:30');
  });

  it('reads an entered date and time as Mexico City time', () => {
    expect(combineDateAndTime('2027-03-31', '19:30')).toBe('2027-04-01T01:30:00.000Z');
  });

  it('ends the day at the last second in Mexico City', () => {
    expect(getEndOfDay('2027-03-31')).toBe('2027-04-01T05:59:59.000Z');
  });
});

describe('relative text', () => {
  it.each([
    ['2027-03-31', 'hoy'],
    ['2027-03-31T05:00:00Z', 'ayer'],
    ['2027-04-01', 'mañana'],
    ['2027-03-28', 'hace 3 días'],
    ['2027-04-05', 'en 5 días'],
    ['2027-01-08', 'el 8 de enero'],
  ])('describes the day of %s as "%s"', (value, expected) => {
    expect(formatRelativeDay(value)).toBe(expected);
  });

  it.each([
    ['2027-04-01T01:30:20Z', 'hace un momento'],
    ['2027-04-01T01:18:00Z', 'hace 12 min'],
    ['2027-03-31T22:10:00Z', 'hace 3 h'],
    ['2027-03-31T02:00:00Z', 'ayer'],
  ])('describes the age of %s as "%s"', (instant, expected) => {
    expect(formatTimeAgo(instant)).toBe(expected);
  });

  it.each([
    [30, '30 min'],
    [60, '1 h'],
    [90, '1 h 30 min'],
  ])('shows %d minutes as "%s"', (minuteCount, expected) => {
    expect(formatDuration(minuteCount)).toBe(expected);
  });
});

it('moves to the next day when the next full hour is midnight', () => {
  expect(getNextFullHour(new Date('2027-01-22T05:20:00Z'))).toEqual({
    date: '2027-01-22',
    time: '00:00',
  });
});
