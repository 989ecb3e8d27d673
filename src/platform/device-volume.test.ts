import { VolumeManager } from 'react-native-volume-manager';

import { describeOnPlatform } from '../../tests/support/platform';
import { createDeviceVolume } from './device-volume';

const MOCK_STEP_COUNT = 150;
let mockLevel = 0;

// Android computes `(int) (level * stepCount)` in single precision; iOS keeps the level.
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    getVolume: async () => ({ volume: mockLevel }),
    setVolume: jest.fn(async (level) => {
      const stepLevel =
        Math.trunc(Math.fround(Math.fround(level) * MOCK_STEP_COUNT)) / MOCK_STEP_COUNT;
      mockLevel = jest.requireActual('react-native').Platform.OS === 'android' ? stepLevel : level;
    }),
    showNativeVolumeUI: jest.fn(),
  },
}));

it.each([0, 49, 63, 150])('restores step %d after a gesture', async (step) => {
  mockLevel = step / MOCK_STEP_COUNT;
  const volume = createDeviceVolume();

  await Promise.all([volume.setLevel(0.5), volume.setLevel(0.6), volume.restoreLevel()]);

  expect(mockLevel).toBe(step / MOCK_STEP_COUNT);
});

it('changes the volume without the system indicator', async () => {
  const volume = createDeviceVolume();

  await volume.setLevel(0.8);

  await expect(volume.getLevel()).resolves.toBe(0.8);
  expect(VolumeManager.setVolume).toHaveBeenLastCalledWith(expect.any(Number), { showUI: false });
});

it('keeps a volume that only the hardware buttons changed', async () => {
  const volume = createDeviceVolume();
  await volume.setLevel(0.2);
  await volume.restoreLevel();
  mockLevel = 0.6;

  await volume.restoreLevel();

  expect(mockLevel).toBe(0.6);
});

describeOnPlatform('ios', () => {
  it('brings the system indicator back on restore', async () => {
    const volume = createDeviceVolume();
    await volume.setLevel(0.2);
    jest.mocked(VolumeManager.showNativeVolumeUI).mockClear();

    await volume.restoreLevel();

    expect(VolumeManager.showNativeVolumeUI).toHaveBeenCalledWith({ enabled: true });
  });
});
