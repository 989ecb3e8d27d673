type TransportStreamContent = 'media' | 'scrambled' | 'noMedia';

export const PACKET_BYTES = 188;
const SYNC_BYTE = 0x47;
// Lower PIDs carry the PAT and the DVB service information.
const FIRST_MEDIA_PID = 0x20;
const NULL_PID = 0x1fff;
// Teletext and subtitles often stay in the clear on a scrambled service.
const MIN_SCRAMBLED_SHARE = 0.25;

/** Null when `bytes` is not an MPEG transport stream. */
export function classifyTransportStream(bytes: Uint8Array): TransportStreamContent | null {
  const startOffset = bytes
    .subarray(0, PACKET_BYTES)
    .findIndex((byte, offset) => byte === SYNC_BYTE && isSyncedAt(bytes, offset));
  if (startOffset === -1) return null;
  let packetCount = 0;
  let scrambledCount = 0;
  let hasMedia = false;
  for (let offset = startOffset; offset + PACKET_BYTES <= bytes.length; offset += PACKET_BYTES) {
    const packet = new DataView(bytes.buffer, bytes.byteOffset + offset, PACKET_BYTES);
    const pid = packet.getUint16(1) & NULL_PID;
    if (pid < FIRST_MEDIA_PID || pid === NULL_PID) continue;
    packetCount += 1;
    if (packet.getUint8(3) & 0xc0) scrambledCount += 1;
    else hasMedia ||= startsPesPacket(packet);
  }
  if (scrambledCount > packetCount * MIN_SCRAMBLED_SHARE) return 'scrambled';
  return hasMedia ? 'media' : 'noMedia';
}

function isSyncedAt(bytes: Uint8Array, offset: number): boolean {
  const nextOffset = offset + PACKET_BYTES;
  if (nextOffset >= bytes.length) return offset === 0 && bytes.length === PACKET_BYTES;
  return (
    bytes[nextOffset] === SYNC_BYTE && (bytes[nextOffset + PACKET_BYTES] ?? SYNC_BYTE) === SYNC_BYTE
  );
}

function startsPesPacket(packet: DataView): boolean {
  const startsPayloadUnit = (packet.getUint8(1) & 0x40) !== 0;
  const hasAdaptationField = (packet.getUint8(3) & 0x20) !== 0;
  const payloadOffset = hasAdaptationField ? 5 + packet.getUint8(4) : 4;
  if (!startsPayloadUnit || payloadOffset + 4 > PACKET_BYTES) return false;
  // The PES start code is 00 00 01.
  return packet.getUint32(payloadOffset) >>> 8 === 1;
}
