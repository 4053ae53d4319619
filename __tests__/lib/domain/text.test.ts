import { formatCount, getInitials, getShortName, joinCaption, joinList } from '@/lib/domain/text';

it.each([
  [0, '0 archivos'],
  [1, '1 archivo'],
  [1200, '1,200 archivos'],
])('counts %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'archivo')).toBe(expected);
});

it.each([
  ['Ángela Núñez Ríos', 'Ángela Núñez'],
  ['  José  Luis Ortega Salas ', 'José Ortega'],
  ['María del Carmen de la Cruz Peña', 'María de la Cruz'],
  ['Mariana Solís', 'Mariana Solís'],
  ['Ana', 'Ana'],
])('shortens "%s" to "%s"', (fullName, expected) => {
  expect(getShortName(fullName)).toBe(expected);
});

it.each([
  ['íñigo peña lara', 'ÍP'],
  ['María de la Cruz Peña', 'MC'],
  ['"Ana"', 'A'],
  ['', ''],
])('takes the initials of "%s" as "%s"', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

it.each([
  [[], ''],
  [['INE'], 'INE'],
  [['INE', 'CURP', 'predial'], 'INE, CURP y predial'],
  [['CURP', 'INE'], 'CURP e INE'],
])('joins %j as "%s"', (items, expected) => {
  expect(joinList(items)).toBe(expected);
});

it('skips the absent parts of a caption', () => {
  expect(joinCaption('17:30', null, false, '30 min')).toBe('17:30 · 30 min');
});
