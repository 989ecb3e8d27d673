import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { Dimensions, Platform } from 'react-native';

import { createDeviceDisplay } from './device-display';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-status-bar', () => ({ StatusBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: jest.requireActual('expo-screen-orientation').OrientationLock,
  lockAsync: jest.fn(),
}));

it.each([
  ['default', { width: 844, height: 390 }, 'PORTRAIT_UP'],
  ['default', { width: 820, height: 1180 }, 'DEFAULT'],
  ['unlocked', { width: 390, height: 844 }, 'DEFAULT'],
  ['landscape', { width: 390, height: 844 }, 'LANDSCAPE'],
] as const)('applies lock %s on a %j screen as %s', async (lock, screen, nativeLock) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...screen, scale: 2, fontScale: 1 });

  await createDeviceDisplay().setOrientationLock(lock);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[nativeLock]);
});

it('hides the status bar, and the navigation bar where there is one', () => {
  createDeviceDisplay().setSystemBarsHidden(true);

  expect(StatusBar.setHidden).toHaveBeenCalledWith(true, 'fade');
  expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(
    Platform.select({ android: [[true]], ios: [] }),
  );
});

it('keeps the screen on until the last holder releases it', () => {
  const display = createDeviceDisplay();
  const releaseForPlayer = display.keepAwake();
  const releaseForDownload = display.keepAwake();

  releaseForPlayer();
  const remainingTagCount = mockActiveTags.size;
  releaseForDownload();

  expect([remainingTagCount, mockActiveTags.size]).toEqual([1, 0]);
});
