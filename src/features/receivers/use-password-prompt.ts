import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { isReceiverError } from '@/enigma2/receiver-error';

import { EDITOR_PATH, openReceiverEditor } from './open-receiver-editor';
import { useReceiver, useReceiverFailure } from './use-receivers';

/** The Player's overlay would cover the editor. */
const PLAYER_PATHS = ['/player', '/play'];

/** Opens the editor after a 401, and not again until the receiver has accepted a login. */
export function usePasswordPrompt(receiverId: string | null): void {
  const pathname = usePathname();
  const status = useReceiver(receiverId)?.lastStatus;
  const isRejected = isReceiverError(useReceiverFailure(receiverId), 'unauthorized');
  const promptedReceiverIds = useRef(new Set<string>());

  useEffect(() => {
    if (receiverId === null) return;
    const promptedIds = promptedReceiverIds.current;
    if (status === 'online') promptedIds.delete(receiverId);
    if (status !== 'authError' || promptedIds.has(receiverId)) return;

    if (pathname === EDITOR_PATH) {
      promptedIds.add(receiverId);
    } else if (isRejected && !PLAYER_PATHS.includes(pathname)) {
      promptedIds.add(receiverId);
      openReceiverEditor(receiverId);
    }
  }, [receiverId, status, isRejected, pathname]);
}
