import * as Brightness from 'expo-brightness';
import * as Calendar from 'expo-calendar';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createBrightness } from '../brightness.js';
import { calendar } from '../calendar.js';
import { externalApps } from '../externalApps.js';
import { localNotifications } from '../localNotifications.js';
import { pushGateway } from '../pushGateway.js';

jest.mock('expo-brightness', () => {
  let level = 0.3;
  return {
    getBrightnessAsync: jest.fn(async () => level),
    setBrightnessAsync: jest.fn(async (newLevel) => {
      level = newLevel;
    }),
  };
});

jest.mock('expo-calendar', () => ({
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: async () => ({ granted: true }),
}));

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function createResponse(data) {
  const content = { title: 'Morning yoga', body: 'Starts at 08:00', data };
  return { notification: { request: { identifier: 'notification-1', content } } };
}

describe('brightness', () => {
  test('restores the original level after repeated maximize calls', async () => {
    const brightness = createBrightness({ crashReporter: { captureError: jest.fn() } });

    await Promise.all([brightness.maximize(), brightness.maximize(), brightness.restore()]);

    expect(await Brightness.getBrightnessAsync()).toBe(0.3);
  });
});

describe('on Android', () => {
  let replacedPlatform;
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  test('the brightness is maximized although its level cannot be read', async () => {
    Brightness.getBrightnessAsync.mockRejectedValueOnce(new Error('SettingNotFoundException'));

    await createBrightness({ crashReporter: { captureError: jest.fn() } }).maximize();

    expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1);
  });

  test('directions escape the parentheses of a label', async () => {
    await externalApps.openDirections({ lat: 52.5, lng: 13.4, label: 'Loft (rear)' });

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'geo:52.5,13.4?q=52.5,13.4(Loft%20%28rear%29)',
    );
  });
});

test('the calendar is unavailable on an iPhone without a default calendar', async () => {
  Calendar.getDefaultCalendarSync.mockImplementation(() => {
    throw Object.assign(new Error('No default calendar'), {
      code: 'ERR_DEFAULT_CALENDAR_NOT_FOUND',
    });
  });

  expect(await calendar.addEvents([])).toBe('unavailable');
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the notification permission %o is %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await localNotifications.getPermission()).toBe(expectedStatus);
});

describe('a notification that launched the app', () => {
  test('is delivered once, although the listener reports it again', () => {
    const response = createResponse({ id: 'push-1', path: '/inbox' });
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const handler = jest.fn();

    pushGateway.onOpen(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(response);

    expect(handler.mock.calls).toEqual([
      [{ id: 'push-1', title: 'Morning yoga', body: 'Starts at 08:00', path: '/inbox' }],
    ]);
  });

  test('goes to localNotifications alone if it is a reminder', () => {
    const response = createResponse({ kind: 'reminder', path: '/tickets' });
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    const receivers = [];

    pushGateway.onOpen(() => receivers.push('pushGateway'));
    localNotifications.onOpen(() => receivers.push('localNotifications'));

    expect(receivers).toEqual(['localNotifications']);
  });
});
