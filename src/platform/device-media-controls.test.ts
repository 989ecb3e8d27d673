import { requireNativeModule } from 'expo';

import { createDeviceMediaControls } from './device-media-controls';

jest.mock('expo', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const nativeModule = Object.assign(new EventEmitter(), {
    enableMediaControls: jest.fn(),
    disableMediaControls: jest.fn(),
    updateMetadata: jest.fn(),
    updatePlaybackState: jest.fn(),
  });
  // The library logs on import and on every call.
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
  return { NativeModule: class {}, requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('ExpoMediaControl');
const RADIO = {
  title: 'Pulse FM',
  subtitle: null,
  artworkUri: null,
  isPlaying: true,
  timeline: null,
};

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.removeAllListeners();
});

it('shows a live stream without a duration', async () => {
  await createDeviceMediaControls().show(RADIO);

  expect(nativeModule.updateMetadata).toHaveBeenCalledWith({
    title: 'Pulse FM',
    artist: '',
    isLiveStream: true,
  });
  expect(nativeModule.updatePlaybackState).toHaveBeenCalledWith(2, 0, undefined);
});

it('shows a paused recording with its logo and position', async () => {
  await createDeviceMediaControls().show({
    title: 'The Salt Road',
    subtitle: 'Aurora One HD',
    artworkUri: 'file:///logo.png',
    isPlaying: false,
    timeline: { positionSec: 42, durationSec: 5400 },
  });

  expect(nativeModule.updateMetadata).toHaveBeenCalledWith({
    title: 'The Salt Road',
    artist: 'Aurora One HD',
    artwork: { uri: 'file:///logo.png' },
    duration: 5400,
    isLiveStream: false,
  });
  expect(nativeModule.updatePlaybackState).toHaveBeenCalledWith(3, 42, undefined);
});

it('starts the foreground service once for many updates', async () => {
  const controls = createDeviceMediaControls();

  await controls.show(RADIO);
  await controls.show({ ...RADIO, isPlaying: false });

  expect(nativeModule.enableMediaControls.mock.calls).toEqual([
    [{ capabilities: ['play', 'pause', 'stop', 'seek'] }],
  ]);
});

it('publishes only the last of a series of zaps', async () => {
  const controls = createDeviceMediaControls();

  await Promise.all([controls.show(RADIO), controls.show({ ...RADIO, title: 'Radio Meridian' })]);

  expect(nativeModule.updateMetadata.mock.calls.map(([{ title }]) => title)).toEqual([
    'Radio Meridian',
  ]);
});

it('disables the controls once', async () => {
  const controls = createDeviceMediaControls();
  await controls.show(RADIO);

  await controls.hide();
  await controls.hide();

  expect(nativeModule.disableMediaControls).toHaveBeenCalledTimes(1);
});

it('enables the controls on the next update after a failure', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const controls = createDeviceMediaControls();
  nativeModule.enableMediaControls.mockRejectedValueOnce(new Error('React context is null'));
  await expect(controls.show(RADIO)).rejects.toThrow('React context is null');

  await controls.show({ ...RADIO });

  expect(nativeModule.enableMediaControls).toHaveBeenCalledTimes(2);
});

it.each([
  [{ command: 'play' }, [[{ type: 'play' }]]],
  [{ command: 'pause' }, [[{ type: 'pause' }]]],
  [{ command: 'stop' }, [[{ type: 'stop' }]]],
  [{ command: 'seek', data: { position: 12.5 } }, [[{ type: 'seek', positionSec: 12.5 }]]],
  [{ command: 'nextTrack' }, []],
])('converts the native event %j', async (event, expectedCalls) => {
  const controls = createDeviceMediaControls();
  const listener = jest.fn();
  const unsubscribe = controls.subscribe(listener);
  await controls.show(RADIO);

  nativeModule.emit('mediaControlEvent', event);
  unsubscribe();

  expect(listener.mock.calls).toEqual(expectedCalls);
});
