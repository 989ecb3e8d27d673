import { Buffer } from 'node:buffer';

import { CLIPS, type ClipName } from './clips';
import { getLoop, SLICE_MS, START_TICKS } from './loop';
import {
  createPacket,
  createPcrPacket,
  getContinuityCounter,
  getPayload,
  getPid,
  isUnitStart,
  NULL_PID,
  PACKET_BYTES,
  setContinuityCounter,
  shiftTimestamps,
  TICKS_PER_MS,
} from './packets';
import { createPatPacket, createPmtPacket } from './tables';

const SLICES_PER_PCR = 3;
const SLICES_PER_TABLE = 10;
const SLICE_TICKS = SLICE_MS * TICKS_PER_MS;

type Corruption = 'scrambled' | 'undecodable';

interface MultiplexerOptions {
  clip: ClipName;
  sid: number;
  otherProgramNumbers?: number[];
  bitsPerSecond?: number;
  /** Called for each packet, so that the corruption can begin in mid-stream. */
  getCorruption?(): Corruption | null;
}

/** An endless transport stream. Every loop has the same size in bytes. */
export interface Multiplexer {
  slicesPerLoop: number;
  renderSlices(firstIndex: number, sliceCount: number): Buffer;
}

function corruptPacket(packet: Buffer, corruption: Corruption): void {
  getPayload(packet).fill(0xa5);
  if (corruption === 'scrambled') packet.writeUInt8(packet.readUInt8(3) | 0x80, 3);
}

function copyWithCounter(source: Buffer, counter: number): Buffer {
  const packet = Buffer.from(source);
  setContinuityCounter(packet, counter);
  return packet;
}

export function createMultiplexer(options: MultiplexerOptions): Multiplexer {
  const { clip, sid, getCorruption, bitsPerSecond = CLIPS[clip].bitsPerSecond } = options;
  const { slices, packetCountByPid, pmtPacket } = getLoop(clip);
  const tables = [
    createPatPacket(sid, options.otherProgramNumbers ?? []),
    createPmtPacket(pmtPacket, sid),
  ];
  const tablesPerLoop = Math.ceil(slices.length / SLICES_PER_TABLE);
  const clipPacketCount = [...packetCountByPid.values()].reduce((sum, count) => sum + count);
  const packetsPerSlice = (bitsPerSecond * SLICE_MS) / 1000 / 8 / PACKET_BYTES;
  const nullPacketCount = Math.max(
    0,
    Math.round(packetsPerSlice - clipPacketCount / slices.length),
  );
  const padding = Buffer.alloc(nullPacketCount * PACKET_BYTES, createPacket(NULL_PID));

  function renderPacket(source: Buffer, loopIndex: number): Buffer {
    const earlierCount = loopIndex * (packetCountByPid.get(getPid(source)) ?? 0);
    const packet = copyWithCounter(source, earlierCount + getContinuityCounter(source));
    if (isUnitStart(packet)) shiftTimestamps(packet, loopIndex * slices.length * SLICE_TICKS);
    const corruption = getCorruption?.();
    if (corruption) corruptPacket(packet, corruption);
    return packet;
  }

  function renderSlice(sliceIndex: number): Buffer[] {
    const loopIndex = Math.floor(sliceIndex / slices.length);
    const position = sliceIndex % slices.length;
    const tableCounter = loopIndex * tablesPerLoop + position / SLICES_PER_TABLE;
    const dueTables = position % SLICES_PER_TABLE === 0 ? tables : [];
    const isPcrDue = position % SLICES_PER_PCR === 0;
    return [
      ...dueTables.map((table) => copyWithCounter(table, tableCounter)),
      ...(isPcrDue ? [createPcrPacket(START_TICKS + sliceIndex * SLICE_TICKS)] : []),
      ...(slices[position] ?? []).map((packet) => renderPacket(packet, loopIndex)),
      padding,
    ];
  }

  return {
    slicesPerLoop: slices.length,
    renderSlices: (firstIndex, sliceCount) =>
      Buffer.concat(
        Array.from({ length: sliceCount }, (_, index) => renderSlice(firstIndex + index)).flat(),
      ),
  };
}
