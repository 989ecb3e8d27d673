import { Buffer } from 'node:buffer';

import { createPacket, getPayload, PAT_PID, PCR_PID, PMT_PID } from './packets';

const CRC_BYTES = 4;
const CRC_POLYNOMIAL = 0x04c11db7;
const RESERVED_PID_BITS = 0xe000;

function computeCrc(data: Buffer): number {
  let crc = 0xffffffff;
  for (const byte of data) {
    crc ^= byte << 24;
    for (let bit = 0; bit < 8; bit += 1) crc = crc < 0 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1;
  }
  return crc >>> 0;
}

function createSectionPacket(pid: number, section: Buffer): Buffer {
  const packet = createPacket(pid);
  packet.writeUInt16BE(0x4000 | pid, 1);
  packet.writeUInt8(0, 4);
  section.copy(packet, 5);
  packet.writeUInt32BE(computeCrc(section), 5 + section.length);
  return packet;
}

/** Lists all programmes in ascending order; only `sid` points to the PMT that is sent. */
export function createPatPacket(sid: number, otherProgramNumbers: number[]): Buffer {
  const programNumbers = [...new Set([sid, ...otherProgramNumbers])].sort((a, b) => a - b);
  const section = Buffer.alloc(8 + programNumbers.length * 4);
  section.set([0x00, 0xb0, section.length - 3 + CRC_BYTES, 0x00, 0x01, 0xc1, 0x00, 0x00]);
  programNumbers.forEach((programNumber, index) => {
    const pid = programNumber === sid ? PMT_PID : PMT_PID + 1 + index;
    section.writeUInt16BE(programNumber, 8 + index * 4);
    section.writeUInt16BE(RESERVED_PID_BITS | pid, 10 + index * 4);
  });
  return createSectionPacket(PAT_PID, section);
}

/** The clip's own PMT, with `sid` as its programme number and the generated PCR's PID. */
export function createPmtPacket(clipPmtPacket: Buffer, sid: number): Buffer {
  const payload = getPayload(clipPmtPacket).subarray(1);
  const sectionBytes = 3 + (payload.readUInt16BE(1) & 0x0fff) - CRC_BYTES;
  const section = Buffer.from(payload.subarray(0, sectionBytes));
  section.writeUInt16BE(sid, 3);
  section.writeUInt16BE(RESERVED_PID_BITS | PCR_PID, 8);
  return createSectionPacket(PMT_PID, section);
}
