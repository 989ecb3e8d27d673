import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ExpoPip from 'expo-pip';
import { VideoView } from 'expo-video';

import type { AspectMode } from '@/services/engines';

import { setAppState } from '../../tests/support/app-state';
import { describeOnPlatform } from '../../tests/support/platform';
import { createDeviceEngines } from './device-engines';

jest.mock('expo-libvlc-player', () => ({}));
jest.mock('expo-pip', () => ({
  __esModule: true,
  default: { addEventListener: jest.fn(), enterPipMode: jest.fn(), isInPipMode: jest.fn() },
}));
jest.mock('expo-video', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const { Component } = jest.requireActual('react');
  return {
    createVideoPlayer: () =>
      Object.assign(new EventEmitter(), { play() {}, replaceAsync: async () => undefined }),
    VideoView: class MockVideoView extends Component {
      async startPictureInPicture() {}
      render() {
        return null;
      }
    },
  };
});

function renderSystemEngine(aspectMode: AspectMode = 'fit') {
  const engines = createDeviceEngines();
  const { engine, View, pictureInPicture } = engines.system;
  const listener = jest.fn();
  pictureInPicture.subscribe(listener);
  render(<View aspectMode={aspectMode} />);
  const request = { sessionId: 1, url: 'file:///film.mp4', libVlcOptions: [], isMuted: false };
  act(() => engine.open(request, jest.fn()));
  return {
    engines,
    pictureInPicture,
    listener,
    videoProps: screen.UNSAFE_getByType(VideoView).props,
  };
}

it.each([
  ['fit', 'contain'],
  ['fill', 'fill'],
  ['4:3', 'fill'],
] as const)('shows aspect mode %s with contentFit %s', (aspectMode, contentFit) => {
  expect(renderSystemEngine(aspectMode).videoProps.contentFit).toBe(contentFit);
});

it.each([
  ['4:3', { width: 844, height: 390 }, { width: 520, aspectRatio: 4 / 3 }],
  ['16:9', { width: 390, height: 844 }, { width: 390, aspectRatio: 16 / 9 }],
] as const)('fits a %s box into %j', (aspectMode, layout, expectedStyle) => {
  renderSystemEngine(aspectMode);

  fireEvent(screen.getByTestId('aspect-box'), 'layout', { nativeEvent: { layout } });

  expect(screen.getByTestId('aspect-box')).toHaveStyle(expectedStyle);
});

it('reports a denial when no window appears', async () => {
  const { pictureInPicture } = renderSystemEngine();
  jest.useFakeTimers();

  const result = pictureInPicture.enter();
  jest.advanceTimersByTime(1500);

  await expect(result).resolves.toBe('denied');
});

describeOnPlatform('android', () => {
  const setMode = (isInPipMode: boolean) =>
    jest.mocked(ExpoPip.isInPipMode).mockReturnValue(isInPipMode);

  function emitModeChange(isInPipMode: boolean) {
    setMode(isInPipMode);
    jest.mocked(ExpoPip.addEventListener).mock.lastCall[1]({ isInPipMode });
  }

  beforeEach(() => setMode(false));

  async function leaveWindow() {
    const rendered = renderSystemEngine();
    await setAppState('background');
    emitModeChange(true);
    emitModeChange(false);
    return rendered;
  }

  it('enters a 16:9 window from libVLC', async () => {
    const result = renderSystemEngine().engines.libVlc.pictureInPicture.enter();
    emitModeChange(true);

    await expect(result).resolves.toBe('entered');
    expect(ExpoPip.enterPipMode).toHaveBeenCalledWith({ width: 16, height: 9 });
  });

  it('reports a denial when the device has no picture-in-picture', async () => {
    jest.mocked(ExpoPip.enterPipMode).mockImplementationOnce(() => {
      throw new Error("Device doesn't support picture-in-picture mode.");
    });

    await expect(renderSystemEngine().pictureInPicture.enter()).resolves.toBe('denied');
  });

  it('reports an expanded window when the app becomes active', async () => {
    const { listener, videoProps } = await leaveWindow();

    videoProps.player.emit('timeUpdate', { currentTime: 5 });
    await setAppState('active');

    expect(listener.mock.calls).toEqual([['entered'], ['expanded']]);
  });

  it('reports a closed window once when playback continues in the background', async () => {
    const { listener, videoProps } = await leaveWindow();
    jest.useFakeTimers({ now: Date.now() + 1000 });

    videoProps.player.emit('timeUpdate', { currentTime: 5 });
    videoProps.player.emit('timeUpdate', { currentTime: 5.5 });

    expect(listener.mock.calls).toEqual([['entered'], ['closed']]);
  });

  it('follows the window of a recreated activity, which sends no events', async () => {
    const { listener, videoProps } = renderSystemEngine();
    setMode(true);
    await setAppState('background');

    setMode(false);
    videoProps.player.emit('timeUpdate', { currentTime: 5 });
    jest.useFakeTimers({ now: Date.now() + 1000 });
    videoProps.player.emit('timeUpdate', { currentTime: 6 });

    expect(listener.mock.calls).toEqual([['entered'], ['closed']]);
  });
});

describeOnPlatform('ios', () => {
  it('has no system window for libVLC', () => {
    expect(createDeviceEngines().libVlc.pictureInPicture).toBeNull();
  });

  it('enters the window of the video view', async () => {
    const { pictureInPicture, videoProps } = renderSystemEngine();
    jest
      .spyOn(VideoView.prototype, 'startPictureInPicture')
      .mockImplementationOnce(async () => videoProps.onPictureInPictureStart());

    await expect(pictureInPicture.enter()).resolves.toBe('entered');
  });

  it.each([
    ['background', 'closed'],
    ['inactive', 'expanded'],
    ['active', 'expanded'],
  ] as const)('reports a window that ends in app state %s as %s', async (appState, event) => {
    const { listener, videoProps } = renderSystemEngine();
    await setAppState(appState);

    videoProps.onPictureInPictureStop();

    expect(listener.mock.calls).toEqual([[event]]);
  });
});
