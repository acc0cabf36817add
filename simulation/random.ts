import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;
  function getInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${seed}/${drawCount++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)]! };
}
