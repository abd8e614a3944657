import { Platform } from 'react-native';
import type { NotificationTrigger, ScheduledNotification } from '../notifications.ts';
import { createNativeNotifications } from './notifications.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly', DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.requireMock('expo-notifications');
const tapResponse = { notification: { request: { content: { data: { storyId: 'story-1' } } } } };
const dailyTrigger = { kind: 'daily', hour: 18, minute: 5 } as const;
const futureDate = new Date('2999-01-01');
let scheduledRequests: object[];

function createNotification(trigger: NotificationTrigger): ScheduledNotification {
  return { storyId: 'story-1', title: 'Story time', body: 'A story is ready.', trigger };
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledRequests = [];
  expo.scheduleNotificationAsync.mockImplementation(async (request: object) => scheduledRequests.push(request));
  expo.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (scheduledRequests = []));
  expo.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
});

test.each<[NotificationTrigger, object]>([
  [
    { kind: 'weekly', weekday: 0, hour: 18, minute: 5 },
    { type: 'weekly', weekday: 1, hour: 18, minute: 5 },
  ],
  [
    { kind: 'weekly', weekday: 6, hour: 0, minute: 0 },
    { type: 'weekly', weekday: 7, hour: 0, minute: 0 },
  ],
  [dailyTrigger, { type: 'daily', hour: 18, minute: 5 }],
  [
    { kind: 'date', date: futureDate },
    { type: 'date', date: futureDate },
  ],
])('schedules %j silently on the reminders channel', async (trigger, expected) => {
  await createNativeNotifications().replaceScheduled([createNotification(trigger)]);

  expect(scheduledRequests).toEqual([
    {
      content: { title: 'Story time', body: 'A story is ready.', sound: false, data: { storyId: 'story-1' } },
      trigger: { ...expected, channelId: 'reminders' },
    },
  ]);
});

test('skips a date that has passed and schedules the rest', async () => {
  const pastTrigger = { kind: 'date', date: new Date('2000-01-01') } as const;

  await createNativeNotifications().replaceScheduled([pastTrigger, dailyTrigger].map(createNotification));

  expect(scheduledRequests).toMatchObject([{ trigger: { type: 'daily' } }]);
});

test('keeps only the last of two concurrent replacements', async () => {
  const notifications = createNativeNotifications();

  await Promise.all([
    notifications.replaceScheduled([dailyTrigger, dailyTrigger].map(createNotification)),
    notifications.replaceScheduled([createNotification({ kind: 'date', date: futureDate })]),
  ]);

  expect(scheduledRequests).toMatchObject([{ trigger: { type: 'date' } }]);
});

test('rejects more than 64 notifications without cancelling any', async () => {
  const notifications = Array.from({ length: 65 }, () => createNotification(dailyTrigger));

  await expect(createNativeNotifications().replaceScheduled(notifications)).rejects.toThrow('limit of 64');
  expect(expo.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
});

test('creates a silent Android channel before it requests permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const request = createNativeNotifications().requestPermission();

  expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', expect.objectContaining({ sound: null }));
  expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();
  await request;
  expect(expo.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeNotifications().getPermission()).toBe(expected);
});

test('reports a switched-off Android channel as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expo.setNotificationChannelAsync.mockResolvedValue({ importance: expo.AndroidImportance.NONE });

  expect(await createNativeNotifications().getPermission()).toBe('denied');
});

test('shows no banner and plays no sound in the foreground', async () => {
  createNativeNotifications();

  const behavior = await expo.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

test('reports the tap that launched the app, and clears it', () => {
  expo.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();

  createNativeNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['story-1']]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNativeNotifications().subscribeToTaps(listener);

  expo.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

  expect(listener.mock.calls).toEqual([['story-1']]);
});
