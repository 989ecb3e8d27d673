import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { MEDIA_DIRECTORY } from './clips';
import { createMultiplexer } from './multiplexer';
import { getContinuityCounter, getDecodeTicks, getPid, isUnitStart, splitPackets } from './packets';

const PCR_PID = 0x1f0;

function renderLoops(clip, loopCount) {
  const { renderSlices, slicesPerLoop } = createMultiplexer({ clip, sid: 20, bitsPerSecond: 0 });
  return splitPackets(renderSlices(0, slicesPerLoop * loopCount));
}

function selectPid(packets, pid) {
  return packets.filter((packet) => getPid(packet) === pid);
}

function listSteps(values, modulus = 2 ** 33) {
  const steps = values.slice(1).map((value, index) => (value - values[index] + modulus) % modulus);
  return [...new Set(steps)];
}

function readPcr(packet) {
  return Math.floor(packet.readUIntBE(6, 6) / 2 ** 15);
}

function listLeadsMs(packets, pid) {
  let pcr = 0;
  return packets.flatMap((packet) => {
    if (getPid(packet) === PCR_PID) pcr = readPcr(packet);
    const isStart = getPid(packet) === pid && isUnitStart(packet);
    return isStart ? [(getDecodeTicks(packet) - pcr) / 90] : [];
  });
}

describe.each([
  ['576i', 0x100, 3600, 600],
  ['576i', 0x101, 2160, 120],
  ['720p', 0x100, 1800, 600],
  ['720p', 0x101, 2880, 120],
  ['1080i', 0x100, 3600, 600],
  ['1080i', 0x102, 2880, 120],
  ['radio', 0x100, 2160, 120],
  ['radio-aac', 0x100, 1920, 120],
  ['lake', 0x100, 3600, 600],
  ['dunes', 0x101, 1920, 120],
])('%s on PID %i across loops', (clip, pid, frameTicks, leadMs) => {
  const packets = renderLoops(clip, 3);

  it('advances the decoding time by one frame', () => {
    const starts = selectPid(packets, pid).filter(isUnitStart);

    expect(listSteps(starts.map(getDecodeTicks))).toEqual([frameTicks]);
  });

  it('advances the continuity counter by one', () => {
    expect(listSteps(selectPid(packets, pid).map(getContinuityCounter), 16)).toEqual([1]);
  });

  it(`sends each frame ${leadMs} ms early, within one PCR interval`, () => {
    const leadsMs = listLeadsMs(packets, pid);

    expect(Math.min(...leadsMs)).toBeGreaterThanOrEqual(leadMs);
    expect(Math.max(...leadsMs)).toBeLessThan(leadMs + 30);
  });
});

it('sends a PCR every 30 ms across loops', () => {
  expect(listSteps(selectPid(renderLoops('radio', 3), PCR_PID).map(readPcr))).toEqual([2700]);
});

it('lists several programmes in the PAT and sends the PMT of the service', () => {
  const multiplexer = createMultiplexer({ clip: '576i', sid: 20, otherProgramNumbers: [30, 10] });

  const [pat, pmt] = splitPackets(multiplexer.renderSlices(0, 1));

  expect([13, 17, 21].map((offset) => pat.readUInt16BE(offset))).toEqual([10, 20, 30]);
  expect([getPid(pmt), pmt.readUInt16BE(8)]).toEqual([pat.readUInt16BE(19) & 0x1fff, 20]);
});

it("writes the same PAT checksum as ffmpeg's muxer", () => {
  const pat = createMultiplexer({ clip: 'radio', sid: 1 }).renderSlices(0, 1);

  expect(pat.toString('hex', 17, 21)).toBe('2ab104b2');
});

it('keeps the clips within 10 MB', () => {
  const directory = path.join(MEDIA_DIRECTORY, 'clips');
  const sizes = readdirSync(directory).map((name) => statSync(path.join(directory, name)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10_000_000);
});
