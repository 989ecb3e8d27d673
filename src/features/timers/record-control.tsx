import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/action-button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { NoticeBanner } from '@/components/notice-banner';
import { isReceiverError } from '@/enigma2/receiver-error';
import type { EpgEvent } from '@/enigma2/types';
import { describeReceiverError } from '@/features/receivers/describe-receiver-error';
import { translate } from '@/locales/translate';

import { isSharedTimer, type ActiveTimer } from './event-timer';
import { useTimerCommand } from './use-timer-command';

interface RecordControlProps {
  receiverId: string;
  event: EpgEvent;
  timer: ActiveTimer | undefined;
  nowMs: number;
  isPrimary: boolean;
}

function describeFailure(error: Error): string {
  const { title, detail } = describeReceiverError(error);
  return isReceiverError(error, 'refused') ? detail : title;
}

/** Sets the event's timer, or cancels it. */
export function RecordControl({
  receiverId,
  event,
  timer,
  nowMs,
  isPrimary,
}: RecordControlProps): ReactElement {
  const { mutate: runCommand, isPending, error, variables: command } = useTimerCommand(receiverId);
  const [isConfirming, setIsConfirming] = useState(false);
  // The timer may have started since the list was fetched.
  const isRunning = timer !== undefined && (timer.state === 'running' || timer.startMs <= nowMs);
  const isShared = timer !== undefined && isSharedTimer(timer, event);
  const confirmationKey = `timers.confirmations.${isShared ? 'shared' : 'running'}` as const;

  function cancelTimer(): void {
    if (timer) runCommand({ kind: 'cancel', timer });
  }

  return (
    <>
      {timer ? (
        <ActionButton
          variant="outlined"
          icon={isRunning ? 'stop' : 'close'}
          label={translate(isRunning ? 'timers.cancel.running' : 'timers.cancel.waiting')}
          isBusy={isPending}
          onPress={isRunning || isShared ? () => setIsConfirming(true) : cancelTimer}
        />
      ) : (
        <ActionButton
          variant={isPrimary ? 'filled' : 'outlined'}
          icon="radio-button-on"
          label={translate('timers.record')}
          isBusy={isPending}
          onPress={() => runCommand({ kind: 'record', event })}
        />
      )}
      {error && (
        <NoticeBanner
          icon="alert-circle-outline"
          title={translate(`timers.${command.kind}Failed`)}
          detail={describeFailure(error)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={translate(`${confirmationKey}.title`, { name: timer?.name || event.title })}
        message={translate(`${confirmationKey}.message`)}
        confirmLabel={translate(`${confirmationKey}.confirm`)}
        onConfirm={cancelTimer}
        isDestructive
      />
    </>
  );
}
