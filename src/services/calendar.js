import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = true;

function findDefaultCalendar() {
  try {
    return getDefaultCalendarSync();
  } catch (error) {
    if (error.code === 'ERR_DEFAULT_CALENDAR_NOT_FOUND') return null;
    throw error;
  }
}

async function findWritableCalendar() {
  // Android has no default calendar, and write-only access on iOS offers nothing else.
  if (Platform.OS === 'ios') return findDefaultCalendar();
  const calendars = (await getCalendars()).filter((entry) => entry.allowsModifications);
  return calendars.find((entry) => entry.isPrimary) ?? calendars[0];
}

async function addEvents(events) {
  const { granted } = await requestCalendarPermissions(IS_WRITE_ONLY);
  if (!granted) return 'denied';

  const targetCalendar = await findWritableCalendar();
  if (!targetCalendar) return 'unavailable';

  // A series is added as single events, because its dates can be skipped or moved.
  for (const { start, end, ...details } of events) {
    await targetCalendar.createEvent({ ...details, startDate: start, endDate: end });
  }
  return 'added';
}

export const calendar = { addEvents };
