import {hash} from 'node:crypto';

/** A pseudorandom sequence that its seed determines. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = hash('sha1', seed, 'buffer').readUInt32LE();
  }

  /** From `min` up to, but not including, `max`. */
  getNumber(min = 0, max = 1): number {
    this.state = (this.state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return min + (this.state / 2 ** 32) * (max - min);
  }

  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return Math.floor(this.getNumber(min, max + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item;
  }

  pickWeightedItem<Item extends {weight: number}>(
    items: readonly Item[],
  ): Item {
    return this.pickItem(
      items.flatMap(item => Array<Item>(item.weight).fill(item)),
    );
  }
}
