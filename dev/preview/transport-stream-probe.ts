import type { HttpResource } from '@/enigma2/types';

const PACKET_SIZE_BYTES = 188;
const PROBE_SIZE_BYTES = 500 * PACKET_SIZE_BYTES;
const PCR_TICKS_PER_MS = 90;

export interface TransportStreamFile {
  sizeBytes: number;
  durationMs: number;
}

/** Reads the duration from the first and the last programme clock reference of a file. */
export async function probeTransportStreamFile(source: HttpResource): Promise<TransportStreamFile> {
  const head = await fetchRange(source, 0);
  const sizeBytes = Number(head.headers.get('Content-Range')?.split('/')[1]);
  const tail = await fetchRange(source, alignToPacket(Math.max(0, sizeBytes - PROBE_SIZE_BYTES)));
  const firstClockMs = listClocksMs(await head.arrayBuffer()).at(0) ?? 0;
  const lastClockMs = listClocksMs(await tail.arrayBuffer()).at(-1) ?? 0;
  return { sizeBytes, durationMs: Math.max(0, Math.round(lastClockMs - firstClockMs)) };
}

/** Assumes a constant bit rate, so a seek is approximate. */
export function getOffsetBytes(file: TransportStreamFile, positionMs: number): number {
  if (file.durationMs === 0) return 0;
  const offsetBytes = (file.sizeBytes * positionMs) / file.durationMs;
  return alignToPacket(Math.max(0, Math.min(offsetBytes, file.sizeBytes - PROBE_SIZE_BYTES)));
}

async function fetchRange({ url, headers }: HttpResource, offsetBytes: number): Promise<Response> {
  const range = `bytes=${offsetBytes}-${offsetBytes + PROBE_SIZE_BYTES - 1}`;
  const response = await fetch(url, { headers: { ...headers, Range: range }, cache: 'no-store' });
  if (response.status !== 206) throw new Error(`Expected status=206, got ${response.status}`);
  return response;
}

function listClocksMs(buffer: ArrayBuffer): number[] {
  const view = new DataView(buffer);
  const clocksMs: number[] = [];
  for (let offset = 0; offset + PACKET_SIZE_BYTES <= view.byteLength; offset += PACKET_SIZE_BYTES) {
    const hasAdaptationField = view.getUint8(offset + 3) & 0x20 && view.getUint8(offset + 4) > 0;
    const hasClock = hasAdaptationField && view.getUint8(offset + 5) & 0x10;
    if (hasClock) clocksMs.push((view.getUint32(offset + 6) * 2) / PCR_TICKS_PER_MS);
  }
  return clocksMs;
}

function alignToPacket(offsetBytes: number): number {
  return Math.floor(offsetBytes / PACKET_SIZE_BYTES) * PACKET_SIZE_BYTES;
}
