import { router } from 'expo-router';

export const EDITOR_PATH = '/receiver-editor';

/** Without `receiverId` the editor adds a receiver. */
export function openReceiverEditor(receiverId?: string | null): void {
  router.navigate({ pathname: EDITOR_PATH, params: receiverId ? { id: receiverId } : {} });
}
