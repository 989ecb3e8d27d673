import { Buffer } from 'node:buffer';

export const PACKET_BYTES = 188;
export const TICKS_PER_MS = 90;
export const PAT_PID = 0;
export const PMT_PID = 0x1000;
export const PCR_PID = 0x1f0;
export const NULL_PID = 0x1fff;

const SYNC_BYTE = 0x47;
const TIMESTAMP_MODULUS = 2 ** 33;
const PCR_FLAG = 0x10;

export function splitPackets(data: Buffer): Buffer[] {
  return Array.from({ length: Math.floor(data.length / PACKET_BYTES) }, (_, index) =>
    data.subarray(index * PACKET_BYTES, (index + 1) * PACKET_BYTES),
  );
}

/** A packet with a payload of stuffing bytes. */
export function createPacket(pid: number): Buffer {
  const packet = Buffer.alloc(PACKET_BYTES, 0xff);
  packet.set([SYNC_BYTE, pid >> 8, pid & 0xff, 0x10]);
  return packet;
}

export function getPid(packet: Buffer): number {
  return packet.readUInt16BE(1) & 0x1fff;
}

export function isUnitStart(packet: Buffer): boolean {
  return (packet.readUInt8(1) & 0x40) !== 0;
}

function hasAdaptationField(packet: Buffer): boolean {
  return (packet.readUInt8(3) & 0x20) !== 0;
}

export function getPayload(packet: Buffer): Buffer {
  return packet.subarray(hasAdaptationField(packet) ? 5 + packet.readUInt8(4) : 4);
}

export function getContinuityCounter(packet: Buffer): number {
  return packet.readUInt8(3) & 0x0f;
}

export function setContinuityCounter(packet: Buffer, counter: number): void {
  packet.writeUInt8((packet.readUInt8(3) & 0xf0) | (counter % 16), 3);
}

export function createPcrPacket(ticks: number): Buffer {
  const packet = createPacket(PCR_PID);
  packet.set([0x20, PACKET_BYTES - 5, PCR_FLAG], 3);
  // 33 bits of base, 6 reserved bits and a 9-bit extension of 0.
  packet.writeUIntBE((ticks % TIMESTAMP_MODULUS) * 2 ** 15 + 0x7e00, 6, 6);
  return packet;
}

/** Turns the PCR of a packet, if it has one, into stuffing. */
export function removePcr(packet: Buffer): void {
  if (!hasAdaptationField(packet) || packet.readUInt8(4) === 0) return;
  if ((packet.readUInt8(5) & PCR_FLAG) === 0) return;
  packet.writeUInt8(packet.readUInt8(5) & ~PCR_FLAG, 5);
  packet.fill(0xff, 6, 12);
}

/** Views of the 5-byte PTS and DTS fields of a packet that starts a PES packet. */
function getTimestampFields(packet: Buffer): Buffer[] {
  const header = getPayload(packet);
  const flags = header.readUInt8(7) >> 6;
  if (flags === 0b11) return [header.subarray(9, 14), header.subarray(14, 19)];
  return flags === 0b10 ? [header.subarray(9, 14)] : [];
}

function readTimestamp(field: Buffer): number {
  const high = (field.readUInt8(0) >> 1) & 0x07;
  return high * 2 ** 30 + (field.readUInt16BE(1) >> 1) * 2 ** 15 + (field.readUInt16BE(3) >> 1);
}

/** The DTS, or the PTS where there is none. */
export function getDecodeTicks(packet: Buffer): number | undefined {
  return getTimestampFields(packet).map(readTimestamp).at(-1);
}

export function shiftTimestamps(packet: Buffer, offsetTicks: number): void {
  for (const field of getTimestampFields(packet)) {
    const ticks = (readTimestamp(field) + offsetTicks) % TIMESTAMP_MODULUS;
    field.writeUInt8((field.readUInt8(0) & 0xf1) | (Math.floor(ticks / 2 ** 30) << 1), 0);
    field.writeUInt16BE((Math.floor(ticks / 2 ** 15) % 2 ** 15) * 2 + 1, 1);
    field.writeUInt16BE((ticks % 2 ** 15) * 2 + 1, 3);
  }
}
