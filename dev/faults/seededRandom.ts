import { createHash } from 'node:crypto';

/** Returns an integer from 0 up to, but not including, `limit`. */
export type DrawInteger = (limit: number) => number;

export function createSeededRandom(seed: string): DrawInteger {
  let drawCount = 0;
  return (limit) => {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() % limit;
  };
}
