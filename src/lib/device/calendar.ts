import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { AddCalendarEvent } from './contracts';

/** Opens the system's event editor, which needs a permission only before iOS 17. */
export const addCalendarEvent: AddCalendarEvent = async ({ title, startsAt, endsAt, location, notes }) => {
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync({
    title,
    location,
    notes,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  });
  return true;
};
