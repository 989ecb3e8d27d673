const CELL_COUNT = 16;
const FRAMES_PER_SECOND = 10;
const CELL_CENTER_Y = 0.125;
const LUMA_THRESHOLD = 128;

/**
 * Reads the time from a decoded picture of clips/timecode.mpegts. Its top quarter holds the frame
 * number in 16 equal cells, most significant bit on the left, white for 1.
 * `getLuma` maps coordinates from 0 to 1 to a brightness from 0 to 255.
 */
export function decodeTimecodeSec(getLuma: (x: number, y: number) => number): number {
  let frameNumber = 0;
  for (let index = 0; index < CELL_COUNT; index += 1) {
    const isSet = getLuma((index + 0.5) / CELL_COUNT, CELL_CENTER_Y) > LUMA_THRESHOLD;
    frameNumber = frameNumber * 2 + Number(isSet);
  }
  return frameNumber / FRAMES_PER_SECOND;
}
