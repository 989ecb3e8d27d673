type ReceiverErrorKind =
  /** The caller's signal aborted the request. */
  | 'cancelled'
  /** No response headers before the timeout. */
  | 'timeout'
  /** The headers arrived, but the body did not finish before the timeout. */
  | 'slowResponse'
  | 'unreachable'
  | 'untrustedCertificate'
  /** The TLS handshake failed, usually because the port speaks plain HTTP. */
  | 'tlsFailure'
  | 'unauthorized'
  /** 403: the receiver rejects this network; no password helps. */
  | 'forbidden'
  /** 412 although the Dreambox session was renewed. */
  | 'sessionRejected'
  | 'redirect'
  /** Any other status outside 2xx. */
  | 'httpStatus'
  /** The body ended early. */
  | 'truncated'
  /** The body is not the expected Enigma2 document. */
  | 'invalidResponse'
  | 'tooLarge'
  /** The receiver declined a command; `receiverText` has its message. */
  | 'refused'
  | 'fileMissing';

interface ReceiverErrorDetails {
  status?: number;
  receiverText?: string;
  realm?: string;
}

/** Neither the message nor the details contain credentials. */
export class ReceiverError extends Error {
  override readonly name = 'ReceiverError';
  readonly kind: ReceiverErrorKind;
  readonly status: number | null;
  /** The receiver's own words, fit to show as they are. */
  readonly receiverText: string | null;
  /** The Basic realm of a 401 response. */
  readonly realm: string | null;

  constructor(kind: ReceiverErrorKind, message: string, details: ReceiverErrorDetails = {}) {
    super(message);
    this.kind = kind;
    this.status = details.status ?? null;
    this.receiverText = details.receiverText || null;
    this.realm = details.realm ?? null;
  }
}

export function isReceiverError(
  error: unknown,
  ...kinds: ReceiverErrorKind[]
): error is ReceiverError {
  return error instanceof ReceiverError && (kinds.length === 0 || kinds.includes(error.kind));
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ReceiverError && error.status === 404;
}
