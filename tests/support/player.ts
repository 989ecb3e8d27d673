import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadPreferenceStore } from '@/features/preferences/preference-store';
import type { PreferenceName, Preferences } from '@/features/preferences/preferences';

import type { FakeEngine } from '../../dev/fakes/fake-engine';
import type { FakeReceiver } from '../../dev/receiver/fake-receiver';
import { findCard } from './channel-list';
import { pressByRole, pressElement } from './press';
import { createAppWithReceiver } from './receivers';
import type { TestApp } from './test-app';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 800 },
  landscapePhone: { width: 800, height: 390 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
};

type ReceiverSetupOptions = NonNullable<Parameters<typeof createAppWithReceiver>[0]>;

interface PlayerSetupOptions extends ReceiverSetupOptions {
  url?: string;
  preferences?: Partial<Preferences>;
  windowSize?: keyof typeof WINDOW_SIZES;
}

interface PlayerSetup {
  app: TestApp;
  receiver: FakeReceiver;
  receiverId: string;
  /** The libVLC engine, which plays everything from a receiver. */
  engine: FakeEngine;
}

export async function setWindowSize(name: keyof typeof WINDOW_SIZES): Promise<void> {
  const size = { ...WINDOW_SIZES[name], scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: size, screen: size }));
}

/** On the first connection, the lists can show before the capabilities are known. */
async function waitForCapabilities({ database }: TestApp): Promise<void> {
  const statement = 'SELECT id FROM receivers WHERE capabilities_json IS NULL';
  await waitFor(async () => expect(await database.all(statement)).toEqual([]));
}

export async function launchPlayerApp({
  url,
  preferences = {},
  windowSize = 'phone',
  ...options
}: PlayerSetupOptions = {}): Promise<PlayerSetup> {
  const setup = await createAppWithReceiver(options);
  const store = await loadPreferenceStore(setup.app.database);
  for (const [name, value] of Object.entries(preferences))
    await store.set(name as PreferenceName, value);
  await setWindowSize(windowSize);
  await setup.app.launch(url);
  if (options.receiver?.transcoding || options.receiver?.hasHls)
    await waitForCapabilities(setup.app);
  return { ...setup, engine: setup.app.services.engines.libVlc.engine };
}

/** Shows the Player's controls first if they have hidden. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const showControlsButton = screen.queryByLabelText('Show controls');
  if (showControlsButton) fireEvent.press(showControlsButton);
  await pressByRole('button', name);
}

export async function selectOption(name: string): Promise<void> {
  await pressByRole('radio', name);
}

export async function pressCard(name: string): Promise<void> {
  await pressElement(() => findCard(new RegExp(`^${name}, (channel|.* · )`)));
}

export async function waitForPlayback(): Promise<void> {
  await screen.findByRole('button', { name: 'Pause', busy: false });
}

/** Launches the app and plays the channel or recording `name` from the list at `options.url`. */
export async function launchAndPlay(
  name: string,
  options?: PlayerSetupOptions,
): Promise<PlayerSetup> {
  const setup = await launchPlayerApp(options);
  await pressCard(name);
  await waitForPlayback();
  return setup;
}

/** Resolves when the receiver streams exactly the channels `names`. */
export async function waitForStreams(receiver: FakeReceiver, names: string[]): Promise<void> {
  await waitFor(() =>
    expect(receiver.getOpenStreams().map(({ channelName }) => channelName)).toEqual(names),
  );
}

/** Drags from `start` to `end`, which hold the fields of a pan event. */
export async function firePan(testId: string, start: object, end: object): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...start, ...end, state: State.ACTIVE },
      { ...start, ...end, state: State.END },
    ]),
  );
}

export function swipeHorizontally(direction: 'left' | 'right'): Promise<void> {
  const translationX = direction === 'left' ? -120 : 120;
  return firePan('zap-gesture', { translationX: 0 }, { translationX });
}

export function swipeUp(half: 'left' | 'right', distance: number): Promise<void> {
  const start = { x: half === 'left' ? 60 : 330, translationY: 0 };
  return firePan('level-gesture', start, { translationY: -distance });
}

export function getTimelineText(): string {
  return screen.getByRole('adjustable', { name: 'Playback position' }).props['aria-valuetext'];
}
