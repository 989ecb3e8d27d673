import { isReceiverError, type ReceiverError } from './receiver-error';
import type { ReceiverInfo, RequestOptions, WebAddress } from './types';
import { createWebInterface } from './web-interface';

type Identification =
  /** `info` is null when the receiver needs a login or rejects this network. */
  | { kind: 'receiver'; info: ReceiverInfo | null }
  | { kind: 'otherDevice'; error: ReceiverError }
  | { kind: 'unreachable'; error: ReceiverError };

const ENIGMA2_REALM_PATTERN = /^(?:OpenWebif|Enigma2)/i;
const OPENWEBIF_REJECTION_PATTERN = /IP address rejected/i;

/**
 * Asks `about` without credentials. This prevents accidents, not impersonation. Rejects only when
 * it is cancelled.
 */
export async function identifyReceiver(
  { host, webPort, useHttps }: WebAddress,
  options?: RequestOptions,
): Promise<Identification> {
  const web = createWebInterface({ host, webPort, useHttps, username: null, password: null });
  try {
    return { kind: 'receiver', info: await web.getAbout(options) };
  } catch (error) {
    if (!isReceiverError(error) || error.kind === 'cancelled') throw error;
    if (isEnigma2Refusal(error)) return { kind: 'receiver', info: null };
    const hasAnswered =
      error.status !== null || isReceiverError(error, 'invalidResponse', 'refused');
    return { kind: hasAnswered ? 'otherDevice' : 'unreachable', error };
  }
}

function isEnigma2Refusal({ kind, realm, receiverText }: ReceiverError): boolean {
  if (kind === 'forbidden') return OPENWEBIF_REJECTION_PATTERN.test(receiverText ?? '');
  return kind === 'unauthorized' && ENIGMA2_REALM_PATTERN.test(realm ?? '');
}
