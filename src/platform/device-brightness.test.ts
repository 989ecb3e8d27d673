import { describeOnPlatform } from '../../tests/support/platform';
import { createDeviceBrightness } from './device-brightness';

let mockScreen: { systemLevel: number; windowLevel: number | null };

// Android sets an override on the window; iOS sets the level of the whole screen.
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.windowLevel ?? mockScreen.systemLevel,
  async setBrightnessAsync(level) {
    const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
    mockScreen[isAndroid ? 'windowLevel' : 'systemLevel'] = level;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.windowLevel = null;
  },
}));

beforeEach(() => {
  mockScreen = { systemLevel: 0.3, windowLevel: null };
});

it.each([
  [0.9, 0.9],
  [0, 0.01],
])('sets level %d as %d', async (level, expectedLevel) => {
  const brightness = createDeviceBrightness();

  await brightness.setLevel(level);

  await expect(brightness.getLevel()).resolves.toBe(expectedLevel);
});

it('leaves the screen as it found it', async () => {
  const brightness = createDeviceBrightness();
  await brightness.setLevel(0.7);
  await brightness.setLevel(0.9);

  await brightness.restoreLevel();

  expect(mockScreen).toEqual({ systemLevel: 0.3, windowLevel: null });
});

describeOnPlatform('ios', () => {
  it('restores the level that the user chose between two gestures', async () => {
    const brightness = createDeviceBrightness();
    await brightness.setLevel(0.9);
    await brightness.restoreLevel();
    mockScreen.systemLevel = 0.5;
    await brightness.setLevel(0.9);

    await brightness.restoreLevel();

    expect(mockScreen.systemLevel).toBe(0.5);
  });
});
