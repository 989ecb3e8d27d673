// Independent of the app's parser on purpose: a shared mistake would pass every test.
export const FLAG_MARKER = 64;
export const FLAG_GROUP = 128;
export const FLAG_NUMBERED = 256;
export const FLAG_INVISIBLE = 512;

export function hasFlag(reference: string, flag: number): boolean {
  return (Number(reference.split(':', 2)[1]) & flag) !== 0;
}

export function getIdFields(reference: string): string[] {
  return reference.toUpperCase().split(':', 10);
}

export function getPath(reference: string): string {
  return reference.split(':', 11)[10] ?? '';
}

/** Two references name the same entry when their first ten fields and path are equal. */
export function getReferenceKey(reference: string): string {
  return `${getIdFields(reference).join(':')}:${getPath(reference)}`;
}

export function getSid(reference: string): number {
  return parseInt(getIdFields(reference)[3] ?? '0', 16);
}

export function getTransponderKey(reference: string): string {
  return getIdFields(reference).slice(4, 7).join(':');
}

/** The URL of an IPTV or stream relay entry. */
export function getEntryUrl(reference: string): string | undefined {
  const path = getPath(reference).replace(/%3a/gi, ':').replace(/%25/g, '%');
  return path.includes('://') ? path : undefined;
}

export function escapeField(text: string): string {
  return text.replace(/%/g, '%25').replace(/:/g, '%3a');
}
