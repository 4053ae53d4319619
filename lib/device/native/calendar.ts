import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../types';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const calendar: CalendarAdapter = {
  async addEvent({ title, startsAt, endsAt, url, notes }) {
    if (isPermissionRequired() && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await Calendar.createEventInCalendarAsync({
      title,
      startDate: startsAt,
      endDate: endsAt,
      // `url` exists on iOS only, and both calendars make a link in `location` tappable.
      location: url,
      notes,
    });
    switch (action) {
      case Calendar.CalendarDialogResultActions.saved:
        return 'saved';
      case Calendar.CalendarDialogResultActions.done:
        return 'unknown';
      default:
        return 'canceled';
    }
  },
};

/** The system's event editor needs no permission, except on older versions of iOS. */
function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}
