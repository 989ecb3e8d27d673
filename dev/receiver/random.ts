import { createHash } from 'node:crypto';

/** A repeatable sequence of numbers from 0 inclusive to 1 exclusive. */
export function createRandom(seed: number): () => number {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
