import { selectUpcomingReminders } from '../../../src/services/selectUpcomingReminders.js';
import { createBufferedEmitter } from './createEmitter.js';
import { createFakePermission } from './createFakePermission.js';

const INITIAL_BRIGHTNESS = 0.5;

function createRecorder(records, type) {
  return async (input) => {
    records.push({ type, ...input });
  };
}

function createFakeBrightness() {
  let level = INITIAL_BRIGHTNESS;
  return {
    async maximize() {
      level = 1;
    },
    async restore() {
      level = INITIAL_BRIGHTNESS;
    },
    getLevel: () => level,
  };
}

function createFakeHaptics() {
  const events = [];
  return {
    events,
    notifySuccess: async () => void events.push('success'),
    notifyWarning: async () => void events.push('warning'),
    notifyError: async () => void events.push('error'),
    notifySelection: async () => void events.push('selection'),
  };
}

function createFakeFileSharing() {
  const sharedItems = [];
  return {
    sharedItems,
    shareText: createRecorder(sharedItems, 'text'),
    shareFile: createRecorder(sharedItems, 'file'),
    sharePdf: createRecorder(sharedItems, 'pdf'),
  };
}

function createFakeCalendar() {
  const { requestPermission, setPermission } = createFakePermission('undetermined');
  const events = [];
  return {
    events,
    setPermission,
    async addEvents(newEvents) {
      if ((await requestPermission()) !== 'granted') return 'denied';
      events.push(...newEvents);
      return 'added';
    },
  };
}

function createFakeLocalNotifications() {
  const permission = createFakePermission('granted');
  const openEmitter = createBufferedEmitter();
  let scheduledReminders = [];
  return {
    ...permission,
    async replaceReminders(reminders) {
      const isGranted = (await permission.getPermission()) === 'granted';
      scheduledReminders = isGranted ? selectUpcomingReminders(reminders, new Date()) : [];
    },
    getReminders: () => scheduledReminders,
    onOpen: openEmitter.subscribe,
    emitOpen: openEmitter.emit,
  };
}

function createFakeExternalApps() {
  const openedItems = [];
  return {
    openedItems,
    openDirections: createRecorder(openedItems, 'directions'),
    openSettings: async () => void openedItems.push({ type: 'settings' }),
    openUrl: async (url) => void openedItems.push({ type: 'url', url }),
  };
}

function createFakeCrashReporter() {
  const errors = [];
  return { errors, captureError: (error) => void errors.push(error) };
}

/** Fakes of the services that render nothing: each records what the app asked of it. */
export function createRecordingServices() {
  return {
    brightness: createFakeBrightness(),
    haptics: createFakeHaptics(),
    fileSharing: createFakeFileSharing(),
    calendar: createFakeCalendar(),
    localNotifications: createFakeLocalNotifications(),
    externalApps: createFakeExternalApps(),
    crashReporter: createFakeCrashReporter(),
  };
}
