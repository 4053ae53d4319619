import { formatPeriod, getPresetPeriod } from '@/lib/domain/reportPeriod';

describe('getPresetPeriod', () => {
  it.each([
    ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
    ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
  ] as const)('resolves %s on %s', (preset, today, startDate, endDate) => {
    expect(getPresetPeriod(preset, today)).toEqual({ startDate, endDate });
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-01-01', '2027-01-31', 'en enero de 2027'],
    ['2027-01-01', '2027-12-31', 'en 2027'],
    ['2027-01-05', '2027-01-05', 'el 5 ene 2027'],
    ['2027-01-01', '2027-02-28', 'del 1 ene 2027 al 28 feb 2027'],
  ])('describes %s to %s', (startDate, endDate, expected) => {
    expect(formatPeriod({ startDate, endDate })).toBe(expected);
  });
});
