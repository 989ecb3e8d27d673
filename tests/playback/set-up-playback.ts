import type { TestContext } from 'node:test';

import type { PlaybackSource } from '@/playback/playback-source';
import type { PlaybackFailure, PlaybackStatus } from '@/playback/playback-state';

import {
  createFakeReceiver,
  type FakeReceiver,
  type FakeReceiverOptions,
} from '../../dev/receiver/fake-receiver';
import { createDesktopSession, type DesktopSession } from '../support/playback/desktop-session';
import { waitUntil } from '../support/playback/wait-until';

export const TEST_CARD_PATH = '/media/hdd/movie/Test Card.ts';

interface PlaybackFixture extends DesktopSession {
  receiver: FakeReceiver;
  /** Loads `source` and waits until it plays. */
  playSource(source: PlaybackSource): Promise<void>;
  waitForStatus(status: PlaybackStatus): Promise<void>;
  /** Waits for a failure with a specific cause. */
  waitForDiagnosis(): Promise<PlaybackFailure>;
  getOpenChannelNames(): string[];
}

export async function setUpPlayback(
  context: TestContext,
  options: FakeReceiverOptions = {},
): Promise<PlaybackFixture> {
  const receiver = await createFakeReceiver({ joinSeed: 1, ...options });
  const desktopSession = createDesktopSession();
  const { session } = desktopSession;
  context.after(async () => {
    await session.stop();
    await receiver.stop();
  });

  async function waitForStatus(status: PlaybackStatus): Promise<void> {
    await waitUntil(() => session.getState().status === status);
  }

  return {
    ...desktopSession,
    receiver,
    waitForStatus,
    playSource(source) {
      session.load(source);
      return waitForStatus('playing');
    },
    waitForDiagnosis: () =>
      waitUntil(() => {
        const { failure } = session.getState();
        return failure?.kind !== 'unavailable' && failure;
      }),
    getOpenChannelNames: () => receiver.getOpenStreams().map(({ channelName }) => channelName),
  };
}
