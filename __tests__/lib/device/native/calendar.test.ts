import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from '@/lib/device/native/calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved', done: 'done' },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const createEvent = Calendar.createEventInCalendarAsync as jest.Mock;
const requestPermission = Calendar.requestCalendarPermissionsAsync as jest.Mock;

const EVENT = {
  title: 'Sesión con Ángela',
  startsAt: new Date('2027-01-21T23:30:00Z'),
  endsAt: new Date('2027-01-22T00:00:00Z'),
  url: 'https://meet.test/abc',
  notes: '',
};

function setPlatform(operatingSystem, version) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.resetAllMocks();
  createEvent.mockResolvedValue({ action: 'saved' });
  requestPermission.mockResolvedValue({ granted: false });
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'canceled'],
  ['deleted', 'canceled'],
  ['done', 'unknown'],
])('maps the editor action %s to %s', async (action, expectedResult) => {
  setPlatform('ios', '18.0');
  createEvent.mockResolvedValue({ action });

  expect(await calendar.addEvent(EVENT)).toBe(expectedResult);
});

it.each([
  ['ios', '17.0'],
  ['android', 34],
])('asks for no permission on %s %s', async (operatingSystem, version) => {
  setPlatform(operatingSystem, version);

  await calendar.addEvent(EVENT);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('reports a denied permission on iOS 16 without opening the editor', async () => {
  setPlatform('ios', '16.4');

  expect(await calendar.addEvent(EVENT)).toBe('denied');
  expect(createEvent).not.toHaveBeenCalled();
});
