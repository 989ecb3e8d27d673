import type { ReceiverClient } from '@/enigma2/receiver-client';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import { OtherDeviceError } from '@/features/receivers/receiver-status';
import type { PlaybackSession } from '@/playback/playback-session';
import type { Unsubscribe } from '@/services/subscription';

import type { NowPlayingStore } from './now-playing-store';
import { getItemReceiverId } from './player-item';

/** What answered at a receiver's address when it was last verified. */
type Peer = ReceiverClient | 'otherDevice';

/**
 * Stops the stream when its receiver is deleted. Resolves its URL again when the peer changes, or
 * when the receiver answers again during a reconnect.
 */
export function followReceiver(
  store: NowPlayingStore,
  session: PlaybackSession,
  receiverManager: ReceiverManager,
): Unsubscribe {
  const lastPeers = new Map<string, Peer>();
  const failedReceiverIds = new Set<string>();
  let lastStatus = session.getState().status;

  /** Null while the address is being verified or nothing answers, which leaves the stream alone. */
  function findPeer(receiverId: string): Peer | null {
    const { client, failure } = receiverManager.getConnectionState(receiverId);
    return client ?? (failure instanceof OtherDeviceError ? 'otherDevice' : null);
  }

  /** The session's resolved URLs hold the password, which must not reach another device. */
  function handlePeerChange(peer: Peer): void {
    const { status } = session.getState();
    const resolvesBeforeOpening = status === 'reconnecting' || status === 'failed';
    if (peer !== 'otherDevice' || !resolvesBeforeOpening) store.reopen();
  }

  /** Needs no timer, so it also continues a reconnect in Android's background. */
  function followRecovery(receiverId: string): void {
    if (receiverManager.getConnectionState(receiverId).failure) {
      failedReceiverIds.add(receiverId);
      return;
    }
    const hasRecovered = failedReceiverIds.delete(receiverId);
    const isPlayingReceiver = receiverId === getItemReceiverId(store.getState().item);
    if (hasRecovered && isPlayingReceiver && session.getState().status === 'reconnecting') {
      store.reopen();
    }
  }

  function handleReceiverChange(): void {
    const playingReceiverId = getItemReceiverId(store.getState().item);
    const receiverIds = receiverManager.getReceivers().map(({ id }) => id);
    if (playingReceiverId && !receiverIds.includes(playingReceiverId)) store.stop();

    for (const receiverId of receiverIds) {
      followRecovery(receiverId);
      const peer = findPeer(receiverId);
      if (!peer) continue;
      const lastPeer = lastPeers.get(receiverId) ?? peer;
      lastPeers.set(receiverId, peer);
      if (receiverId === playingReceiverId && peer !== lastPeer) handlePeerChange(peer);
    }
  }

  function handleSessionChange(): void {
    const { status } = session.getState();
    const receiverId = getItemReceiverId(store.getState().item);
    const isNewlyLost = status === 'reconnecting' && lastStatus !== 'reconnecting';
    lastStatus = status;
    if (isNewlyLost && receiverId) void receiverManager.checkReceiver(receiverId);
  }

  handleReceiverChange();
  const unsubscribers = [
    receiverManager.subscribe(handleReceiverChange),
    session.subscribe(handleSessionChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
