import { createContext, use, useSyncExternalStore } from 'react';

import type { ReceiverClient } from '@/enigma2/receiver-client';

import type { Receiver, ReceiverLocation } from './receiver';
import type { ConnectionState } from './receiver-link';
import type { ReceiverManager } from './receiver-manager';
import { isUnreachableError } from './receiver-status';

export const ReceiverManagerContext = createContext<ReceiverManager | null>(null);

export function useReceiverManager(): ReceiverManager {
  const manager = use(ReceiverManagerContext);
  if (!manager) throw new Error('useReceiverManager was called outside ReceiversProvider');
  return manager;
}

/** Rerenders only when the selected value changes. */
export function useManagerValue<Value>(select: (manager: ReceiverManager) => Value): Value {
  const manager = useReceiverManager();
  return useSyncExternalStore(manager.subscribe, () => select(manager));
}

function useConnectionValue<Value>(
  receiverId: string | null,
  select: (state: ConnectionState | null) => Value,
): Value {
  return useManagerValue((manager) =>
    select(receiverId === null ? null : manager.getConnectionState(receiverId)),
  );
}

function findActiveReceiver(manager: ReceiverManager): Receiver | null {
  return manager.getReceivers().find(({ isActive }) => isActive) ?? null;
}

export function useReceivers(): Receiver[] {
  return useManagerValue((manager) => manager.getReceivers());
}

export function useReceiver(receiverId: string | null): Receiver | null {
  return useManagerValue((manager) => manager.findReceiver(receiverId));
}

export function useActiveReceiver(): Receiver | null {
  return useManagerValue(findActiveReceiver);
}

/** Unlike `useActiveReceiver`, does not rerender after a status check. */
export function useActiveReceiverId(): string | null {
  return useManagerValue((manager) => findActiveReceiver(manager)?.id ?? null);
}

/**
 * Null while no address is verified, which includes a moment after each network change. The same
 * client returns unless the location or the settings have changed.
 */
export function useReceiverClient(receiverId: string | null): ReceiverClient | null {
  return useConnectionValue(receiverId, (state) => state?.client ?? null);
}

export function useReceiverLocation(receiverId: string | null): ReceiverLocation {
  return useConnectionValue(receiverId, (state) => state?.location ?? 'home');
}

export function useReceiverFailure(receiverId: string | null): Error | null {
  return useConnectionValue(receiverId, (state) => state?.failure ?? null);
}

export function useIsReceiverOffline(receiverId: string | null): boolean {
  return useConnectionValue(receiverId, (state) => isUnreachableError(state?.failure));
}
