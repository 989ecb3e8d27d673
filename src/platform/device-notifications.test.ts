import * as ExpoNotifications from 'expo-notifications';

import { describeOnPlatform } from '../../tests/support/platform';
import { createDeviceNotifications } from './device-notifications';

const mockVisibleRequests = new Map();
let mockPermission: { granted: boolean; canAskAgain: boolean };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: async (request) =>
    mockVisibleRequests.set(request.identifier, request),
  dismissNotificationAsync: async (identifier) => mockVisibleRequests.delete(identifier),
}));

const PROGRESS = { channelName: 'Downloads', title: 'The Salt Road', body: '10%' };

beforeEach(() => {
  jest.clearAllMocks();
  mockVisibleRequests.clear();
  mockPermission = { granted: true, canAskAgain: true };
});

it('replaces the text of one silent notification', async () => {
  const notifications = createDeviceNotifications();

  await notifications.showDownloadProgress(PROGRESS);
  await notifications.showDownloadProgress({ ...PROGRESS, body: '20%' });

  expect([...mockVisibleRequests.values()]).toMatchObject([
    { content: { title: 'The Salt Road', body: '20%', sound: false } },
  ]);
});

it('dismisses an update that is still in flight', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([
    notifications.showDownloadProgress(PROGRESS),
    notifications.dismissDownloadProgress(),
  ]);

  expect(mockVisibleRequests.size).toBe(0);
});

it('shows nothing without permission', async () => {
  mockPermission.granted = false;

  await createDeviceNotifications().showDownloadProgress(PROGRESS);

  expect(mockVisibleRequests.size).toBe(0);
});

it.each([
  [{ granted: false, canAskAgain: true }, true, 1],
  [{ granted: false, canAskAgain: false }, false, 0],
  [{ granted: true, canAskAgain: true }, true, 0],
])(
  'with permission %j resolves %s after %d prompts',
  async (permission, isGranted, promptCount) => {
    mockPermission = permission;

    await expect(createDeviceNotifications().requestPermission()).resolves.toBe(isGranted);
    expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(promptCount);
  },
);

describeOnPlatform('android', () => {
  it('uses a named channel of low importance', async () => {
    await createDeviceNotifications().showDownloadProgress(PROGRESS);

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'downloads',
      expect.objectContaining({ name: 'Downloads', importance: 4 }),
    );
    expect([...mockVisibleRequests.values()]).toMatchObject([
      { trigger: { channelId: 'downloads' } },
    ]);
  });
});
