import { useActiveReceiverId } from './use-receivers';
import { usePasswordPrompt } from './use-password-prompt';
import { useReceiverRecovery } from './use-receiver-recovery';

/** Keeps the active receiver's status current. A component of its own, so its renders stay local. */
export function ReceiverMonitor(): null {
  const receiverId = useActiveReceiverId();
  useReceiverRecovery(receiverId);
  usePasswordPrompt(receiverId);
  return null;
}
