export interface ServiceReference {
  type: number;
  flags: number;
  /** The ten numeric fields, in upper case and without leading zeros. */
  numericFields: string[];
  /** Decoded. */
  path: string;
  /** Decoded, without the provider suffix. */
  name: string;
  /** Equal for two references to the same service. */
  key: string;
}

/** Indexes into `ServiceReference.numericFields`. */
export const FIELD_INDEX = {
  type: 0,
  flags: 1,
  serviceType: 2,
  serviceId: 3,
  transportStreamId: 4,
  originalNetworkId: 5,
  namespace: 6,
} as const;

export const FLAG = {
  directory: 1,
  marker: 64,
  group: 128,
  numbered: 256,
  invisible: 512,
} as const;

const REFERENCE_PATTERN = /^(\d{1,9}:\d{1,9}(?::[\dA-Fa-f]{1,8}){8})(?::([^:]*)(?::([^]*))?)?$/;
const LEADING_ZEROS_PATTERN = /\b0+\B/g;
const RELAY_URL_PATTERN = /^http:\/\/(?:127\.0\.0\.1|localhost):(\d+)\/(.+)/i;
const PROVIDER_SEPARATOR = '•';

/** Parses `type:flags:serviceType:SID:TSID:ONID:namespace:parentSID:parentTSID:0:path[:name]`. */
export function parseServiceReference(text: string): ServiceReference | null {
  const match = REFERENCE_PATTERN.exec(text.trim());
  if (!match?.[1]) return null;
  const numericPart = match[1].toUpperCase().replace(LEADING_ZEROS_PATTERN, '');
  const numericFields = numericPart.split(':');
  const path = match[2] ? decodeField(match[2]) : '';
  return {
    type: Number(numericFields[FIELD_INDEX.type]),
    flags: Number(numericFields[FIELD_INDEX.flags]),
    numericFields,
    path,
    name: match[3] ? decodeField(match[3].split(PROVIDER_SEPARATOR)[0] ?? '') : '',
    key: `${numericPart}:${path}`,
  };
}

/** A stream relay entry is a URL on the receiver's loopback address that wraps a reference. */
export function parseRelayUrl(url: string): { port: number; reference: ServiceReference } | null {
  const match = RELAY_URL_PATTERN.exec(url);
  const reference = match?.[2] ? parseServiceReference(decodeField(match[2])) : null;
  return match && reference && { port: Number(match[1]), reference };
}

/** Identifies a service regardless of its name suffix. Text that does not parse is its own key. */
export function getServiceKey(text: string): string {
  return parseServiceReference(text)?.key ?? text;
}

/** Whether two broadcast services can share a tuner. */
export function isSameTransponder(firstRef: string, secondRef: string): boolean {
  const transponderKey = getTransponderKey(firstRef);
  return transponderKey !== null && transponderKey === getTransponderKey(secondRef);
}

/** The SID, which selects the service among the programmes in the stream's PAT. */
export function getProgramNumber(text: string): number | null {
  const reference = parseBroadcastReference(text);
  return parseInt(reference?.numericFields[FIELD_INDEX.serviceId] ?? '', 16) || null;
}

function getTransponderKey(text: string): string | null {
  const fields = parseBroadcastReference(text)?.numericFields;
  return fields?.slice(FIELD_INDEX.transportStreamId, FIELD_INDEX.namespace + 1).join(':') ?? null;
}

// The numeric fields of a reference with a path only map EPG data; they name no transponder.
function parseBroadcastReference(text: string): ServiceReference | null {
  const reference = parseServiceReference(text);
  if (!reference || reference.flags & FLAG.marker) return null;
  return reference.path ? (parseRelayUrl(reference.path)?.reference ?? null) : reference;
}

// Enigma2 escapes only these two characters; other escapes belong to the URL in the field.
function decodeField(field: string): string {
  return field.replace(/%(3a|25)/gi, (escape) => (escape === '%25' ? '%' : ':'));
}
