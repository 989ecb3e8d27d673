import type { Buffer } from 'node:buffer';

import { CLIPS, readClip, type ClipName } from './clips';
import {
  getDecodeTicks,
  getPayload,
  getPid,
  isUnitStart,
  PMT_PID,
  removePcr,
  setContinuityCounter,
  shiftTimestamps,
  splitPackets,
  TICKS_PER_MS,
} from './packets';

export const SLICE_MS = 10;
/** The PCR of slice 0. */
export const START_TICKS = 10_000 * TICKS_PER_MS;

// Broadcast timing: how long before its decoding time a PES packet is sent.
const VIDEO_LEAD_TICKS = 600 * TICKS_PER_MS;
const AUDIO_LEAD_TICKS = 120 * TICKS_PER_MS;
const FIRST_ELEMENTARY_PID = 0x100;
const FIRST_VIDEO_STREAM_ID = 0xe0;

/** A clip's elementary streams on a circular timeline. */
interface Loop {
  /** The packets that are due in each interval of `SLICE_MS`. */
  slices: Buffer[][];
  packetCountByPid: Map<number, number>;
  pmtPacket: Buffer;
}

interface PesUnit {
  sendTicks: number;
  firstPacket: Buffer;
  packets: Buffer[];
}

/** The PES packets of each PID, in order. */
function groupUnits(packets: Buffer[]): Map<number, PesUnit[]> {
  const unitsByPid = new Map<number, PesUnit[]>();
  for (const packet of packets) {
    const pid = getPid(packet);
    if (pid < FIRST_ELEMENTARY_PID || pid >= PMT_PID) continue;
    const units = unitsByPid.get(pid) ?? [];
    unitsByPid.set(pid, units);
    removePcr(packet);
    if (isUnitStart(packet)) {
      const isVideo = getPayload(packet).readUInt8(3) >= FIRST_VIDEO_STREAM_ID;
      const leadTicks = isVideo ? VIDEO_LEAD_TICKS : AUDIO_LEAD_TICKS;
      const sendTicks = (getDecodeTicks(packet) ?? 0) - leadTicks;
      units.push({ sendTicks, firstPacket: packet, packets: [] });
    }
    units.at(-1)?.packets.push(packet);
  }
  return unitsByPid;
}

function createLoop(name: ClipName): Loop {
  const packets = splitPackets(readClip(name));
  const pmtPacket = packets.find((packet) => getPid(packet) === PMT_PID);
  if (!pmtPacket) throw new Error(`Clip "${name}" has no PMT on PID ${PMT_PID}`);
  const unitsByPid = groupUnits(packets);
  const originTicks = unitsByPid.get(FIRST_ELEMENTARY_PID)?.[0]?.sendTicks ?? 0;
  const loopTicks = CLIPS[name].durationMs * TICKS_PER_MS;
  const slices = Array.from({ length: CLIPS[name].durationMs / SLICE_MS }, (): Buffer[] => []);

  for (const units of unitsByPid.values()) {
    const startTicks = units[0]?.sendTicks ?? 0;
    // An AAC encoder adds a priming frame, which would overlap the next loop.
    for (const unit of units.filter(({ sendTicks }) => sendTicks - startTicks < loopTicks)) {
      // Audio is sent later than video, so its last frames wrap to the start of the timeline.
      const wrapTicks = Math.floor((unit.sendTicks - originTicks) / loopTicks) * loopTicks;
      const positionMs = (unit.sendTicks - originTicks - wrapTicks) / TICKS_PER_MS;
      shiftTimestamps(unit.firstPacket, START_TICKS - originTicks - wrapTicks);
      slices[Math.floor(positionMs / SLICE_MS)]?.push(...unit.packets);
    }
  }
  return { slices, pmtPacket, packetCountByPid: renumberPackets(slices.flat()) };
}

function renumberPackets(packets: Buffer[]): Map<number, number> {
  const packetCountByPid = new Map<number, number>();
  for (const packet of packets) {
    const packetCount = packetCountByPid.get(getPid(packet)) ?? 0;
    setContinuityCounter(packet, packetCount);
    packetCountByPid.set(getPid(packet), packetCount + 1);
  }
  return packetCountByPid;
}

const loops = new Map<ClipName, Loop>();

export function getLoop(name: ClipName): Loop {
  const loop = loops.get(name) ?? createLoop(name);
  loops.set(name, loop);
  return loop;
}
