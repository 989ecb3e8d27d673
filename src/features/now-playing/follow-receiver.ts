import type { ReceiverClient } from '@/enigma2/receiver-client';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import type { PlaybackSession } from '@/playback/playback-session';
import type { Unsubscribe } from '@/services/subscription';

import type { NowPlayingStore } from './now-playing-store';
import { getItemReceiverId } from './player-item';

/** Stops the stream when its receiver is deleted, and moves it when the receiver's address changes. */
export function followReceiver(
  store: NowPlayingStore,
  session: PlaybackSession,
  receiverManager: ReceiverManager,
): Unsubscribe {
  const lastClients = new Map<string, ReceiverClient>();

  function handleReceiverChange(): void {
    const playingReceiverId = getItemReceiverId(store.getState().item);
    const receiverIds = receiverManager.getReceivers().map(({ id }) => id);
    if (playingReceiverId && !receiverIds.includes(playingReceiverId)) store.stop();

    for (const receiverId of receiverIds) {
      // The client is null while its address is being verified, which leaves the stream alone.
      const { client } = receiverManager.getConnectionState(receiverId);
      if (!client) continue;
      const lastClient = lastClients.get(receiverId) ?? client;
      lastClients.set(receiverId, client);
      if (receiverId === playingReceiverId && client !== lastClient) store.reopen();
    }
  }

  let lastStatus = session.getState().status;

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
