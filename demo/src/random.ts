import { createHash } from 'node:crypto';

const BYTES_PER_DRAW = 1_024;

/** The same seed always gives the same numbers, so the sample college is alike on every machine. */
export class Random {
  private bytes = Buffer.alloc(0);
  private draws = 0;

  constructor(private readonly seed: string) {}

  fraction(): number {
    if (this.bytes.length === 0) {
      const hash = createHash('shake128', { outputLength: BYTES_PER_DRAW });
      this.bytes = hash.update(`${this.seed} ${(this.draws += 1)}`).digest();
    }
    const value = this.bytes.readUInt32BE() / 2 ** 32;
    this.bytes = this.bytes.subarray(4);
    return value;
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.fraction() * (high - low + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  shuffled<Items extends readonly unknown[]>(items: Items): { -readonly [Slot in keyof Items]: Items[number] } {
    const placed = items.map((item) => ({ item, place: this.fraction() })).sort((a, b) => a.place - b.place);
    return placed.map(({ item }) => item) as { -readonly [Slot in keyof Items]: Items[number] };
  }
}

export const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** Goes round and round a list. */
export const inTurn = <Item>(items: readonly Item[], turn: number): Item => items.at(turn % items.length) as Item;
