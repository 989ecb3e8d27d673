import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { AspectMode } from '@/services/engines';

import { setAppState } from '../../tests/support/app-state';
import { describeOnPlatform, flushPromises } from '../../tests/support/platform';
import { createLibVlcEngine } from './libvlc-engine';
import { LibVlcView } from './libvlc-view';

const mockViews = [];

// Like the native view: one player per mount, and a stopped event that follows stop() later.
jest.mock('expo-libvlc-player', () => {
  const { Component } = jest.requireActual('react');
  class LibVlcPlayerView extends Component {
    play = jest.fn(async () => undefined);
    pause = jest.fn(async () => undefined);
    seek = jest.fn(async () => undefined);
    dismiss = jest.fn(async () => undefined);
    stop = jest.fn(async () => undefined);
    isAttached = false;
    componentDidMount() {
      this.isAttached = true;
      mockViews.push(this);
    }
    componentWillUnmount() {
      this.isAttached = false;
    }
    render() {
      return null;
    }
  }
  return { LibVlcPlayerView };
});

const FIRST_URL = 'http://127.0.0.1:8001/1:0:19:1:1:1:0:0:0:0:';
const SECOND_URL = 'http://127.0.0.1:8001/1:0:19:2:1:1:0:0:0:0:';
const NO_TRACKS = { audio: [], video: [], subtitle: [] };

function renderEngine(aspectMode: AspectMode = 'fit') {
  mockViews.length = 0;
  const engine = createLibVlcEngine();
  const listener = jest.fn();
  render(<LibVlcView engine={engine} aspectMode={aspectMode} />);
  const open = (changes = {}) => {
    const request = { sessionId: 1, url: FIRST_URL, libVlcOptions: [], isMuted: false, ...changes };
    act(() => engine.open(request, listener));
    return mockViews.at(-1);
  };
  const stop = () =>
    act(async () => {
      const stopped = engine.stop();
      mockViews.at(-1).props.onStopped();
      await stopped;
    });
  return { engine, listener, open, stop };
}

it('mounts no native view before a source is opened', () => {
  renderEngine();

  expect(mockViews).toHaveLength(0);
});

it('passes the source, the options and the mute state to the native view', () => {
  const view = renderEngine().open({ libVlcOptions: ['--network-caching=250'], isMuted: true });

  expect(view.props).toMatchObject({
    source: FIRST_URL,
    options: ['--network-caching=250'],
    mute: true,
    playInBackground: true,
  });
});

it('omits empty options, which would cancel the source in the native view', () => {
  expect(renderEngine().open().props.options).toBeUndefined();
});

it('replaces the native view for a new source', async () => {
  const { open, stop } = renderEngine();
  const firstView = open();
  await stop();

  const secondView = open({ url: SECOND_URL });

  expect([firstView.isAttached, secondView.isAttached]).toEqual([false, true]);
});

it('drops the events of a replaced view', async () => {
  const { open, stop, listener } = renderEngine();
  const firstView = open();
  await stop();
  open({ sessionId: 2, url: SECOND_URL });

  firstView.props.onEncounteredError({ error: 'Media player encountered an error' });

  expect(listener).not.toHaveBeenCalled();
});

it('emits nothing after stop', async () => {
  const { open, stop, listener } = renderEngine();
  const view = open();
  await stop();

  view.props.onTimeChanged({ time: 500 });

  expect(listener).not.toHaveBeenCalled();
});

it('cancels a source whose view has not mounted yet', async () => {
  const { engine } = renderEngine();

  await act(async () => {
    engine.open({ sessionId: 1, url: FIRST_URL, libVlcOptions: [], isMuted: false }, jest.fn());
    await engine.stop();
  });

  expect(mockViews).toHaveLength(0);
});

it('does not replay a stopped source when its view is mounted again', async () => {
  const { engine, open, stop } = renderEngine();
  open();
  await stop();
  screen.unmount();

  render(<LibVlcView engine={engine} aspectMode="fit" />);

  expect(mockViews).toHaveLength(1);
});

it('unmounts the view when the native stop is rejected', async () => {
  const { open, stop } = renderEngine();
  const view = open();
  view.stop.mockRejectedValue(new Error('Unable to find the view with tag 12'));

  await stop();

  expect(view.isAttached).toBe(false);
});

it.each([
  ['onPlaying', 'resumed'],
  ['onPaused', 'paused'],
  ['onEndReached', 'ended'],
  ['onEncounteredError', 'error'],
])('forwards %s as %s with the session ID', (nativeEvent, type) => {
  const { open, listener } = renderEngine();

  open({ sessionId: 7 }).props[nativeEvent]();

  expect(listener.mock.calls).toEqual([[{ type, sessionId: 7 }]]);
});

it('reports the length of the first play in time events', () => {
  const { open, listener } = renderEngine();
  const view = open();

  view.props.onFirstPlay({ length: 90_000, tracks: NO_TRACKS });
  view.props.onTimeChanged({ time: 1200 });

  expect(listener).toHaveBeenLastCalledWith({
    type: 'time',
    positionMs: 1200,
    durationMs: 90_000,
    sessionId: 1,
  });
});

it('lists tracks without the entry that disables them', () => {
  const { open, listener } = renderEngine();
  const disable = { id: -1, name: 'Disable' };

  open().props.onESAdded({
    audio: [disable, { id: 257, name: 'Track 1 - [German]' }],
    subtitle: [disable],
  });

  expect(listener).toHaveBeenCalledWith({
    type: 'tracks',
    audioTracks: [{ id: '257', name: 'Track 1 - [German]' }],
    subtitleTracks: [],
    sessionId: 1,
  });
});

it('selects a subtitle without selecting audio or video track 0', () => {
  const { engine, open } = renderEngine();
  const view = open();

  act(() => engine.selectSubtitleTrack('3'));

  expect(view.props.tracks).toEqual({ audio: -2, video: -2, subtitle: 3 });
});

it('keeps the audio track when subtitles are turned off', () => {
  const { engine, open } = renderEngine();
  const view = open();

  act(() => engine.selectAudioTrack('258'));
  act(() => engine.selectSubtitleTrack(null));

  expect(view.props.tracks).toMatchObject({ audio: 258, subtitle: -1 });
});

it('unmutes without replacing the view', () => {
  const { engine, open } = renderEngine();
  const view = open({ isMuted: true });

  act(() => engine.setMuted(false));

  expect([view.props.mute, view.isAttached]).toEqual([false, true]);
});

it('seeks by time, since the native default is a ratio', () => {
  const { engine, open } = renderEngine();
  const view = open();

  engine.seek(60_000);

  expect(view.seek).toHaveBeenCalledWith(60_000, 'time');
});

it('dismisses the login dialog and reports an error', () => {
  const { open, listener } = renderEngine();
  const view = open();

  view.props.onDialogDisplay({ title: 'HTTP authentication', text: 'Please enter a valid login' });

  expect(view.dismiss).toHaveBeenCalled();
  expect(listener).toHaveBeenCalledWith({ type: 'error', sessionId: 1 });
});

it('keeps playing when a message about one track appears during playback', () => {
  const { open, listener } = renderEngine();
  const view = open();
  view.props.onTimeChanged({ time: 400 });

  view.props.onDialogDisplay({ title: 'Codec not supported', text: 'VLC could not decode "telx"' });

  expect(listener).not.toHaveBeenCalledWith({ type: 'error', sessionId: 1 });
});

it.each([
  ['fit', null],
  ['fill', '844:390'],
] as const)('sets the ratio of aspect mode %s to %s', (aspectMode, aspectRatio) => {
  const view = renderEngine(aspectMode).open();

  fireEvent(screen.getByTestId('libvlc-box'), 'layout', {
    nativeEvent: { layout: { width: 843.7, height: 390 } },
  });

  expect(view.props.aspectRatio).toBe(aspectRatio);
});

describeOnPlatform('android', () => {
  it('restarts the same source through the ref while views are frozen', async () => {
    const { open, stop, listener } = renderEngine();
    const view = open();
    await stop();
    await setAppState('background');

    open({ sessionId: 2 });
    view.props.onPlaying();

    expect(view.play).toHaveBeenCalled();
    expect(listener).toHaveBeenCalledWith({ type: 'resumed', sessionId: 2 });
  });

  it('stops without waiting for a timer or an event', async () => {
    const { engine, open } = renderEngine();
    open();
    jest.useFakeTimers();

    await expect(engine.stop()).resolves.toBeUndefined();
  });

  it('reports buffering only after playback has started', () => {
    const { open, listener } = renderEngine();
    const view = open();

    view.props.onBuffering();
    view.props.onTimeChanged({ time: 400 });
    view.props.onBuffering();

    expect(listener.mock.calls.map(([event]) => event.type)).toEqual(['time', 'buffering']);
  });
});

describeOnPlatform('ios', () => {
  it('resolves stop only after the stopped event', async () => {
    const { engine, open } = renderEngine();
    const view = open();
    const onStopped = jest.fn();

    void engine.stop().then(onStopped);
    await flushPromises();
    const earlyCallCount = onStopped.mock.calls.length;
    view.props.onStopped();
    await flushPromises();

    expect([earlyCallCount, onStopped.mock.calls.length]).toEqual([0, 1]);
  });

  it('resolves stop after a second when the stopped event is missing', async () => {
    const { engine, open } = renderEngine();
    open();
    jest.useFakeTimers();

    const stopped = engine.stop();
    jest.advanceTimersByTime(1000);

    await expect(stopped).resolves.toBeUndefined();
  });

  it('ignores the buffering state', () => {
    const { open, listener } = renderEngine();
    const view = open();

    view.props.onTimeChanged({ time: 400 });
    view.props.onBuffering();

    expect(listener.mock.calls.map(([event]) => event.type)).toEqual(['time']);
  });
});
