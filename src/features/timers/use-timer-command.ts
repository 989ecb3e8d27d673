import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { playImpactHaptic } from '@/components/haptics';
import type { EpgEvent, Timer } from '@/enigma2/types';
import { getReceiverQueryKey } from '@/features/receivers/receiver-query-keys';
import { useReceiverManager } from '@/features/receivers/use-receivers';

import { activeTimersQuery } from './timers-query';

type TimerCommand = { kind: 'record'; event: EpgEvent } | { kind: 'cancel'; timer: Timer };

/** A command stays pending until the timer list shows its outcome. */
export function useTimerCommand(receiverId: string): UseMutationResult<void, Error, TimerCommand> {
  const manager = useReceiverManager();
  const queryClient = useQueryClient();
  const queryKey = getReceiverQueryKey(receiverId, ...activeTimersQuery.key);

  return useMutation({
    mutationFn: (command: TimerCommand) =>
      manager.request(receiverId, (client) =>
        command.kind === 'record'
          ? client.addEventTimer(command.event)
          : client.deleteTimer(command.timer),
      ),
    onSuccess() {
      playImpactHaptic();
      return queryClient.invalidateQueries({ queryKey });
    },
    // The failure can mean that the list is out of date. Not awaited, so the message shows at once.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
