import { setTimeout as sleep } from 'node:timers/promises';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export class SeededRandom {
  readonly #generator: RandomGenerator;

  constructor(seed: number) {
    this.#generator = mersenne(seed);
  }

  /** Returns an independent generator, so that concurrent tasks do not disturb each other's sequence. */
  createChild(): SeededRandom {
    return new SeededRandom(this.pickInteger(0, 2 ** 31 - 1));
  }

  pickInteger(minimum: number, maximum: number): number {
    return uniformInt(this.#generator, minimum, maximum);
  }

  pickBoolean(truePercentage: number): boolean {
    return this.pickInteger(1, 100) <= truePercentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('items must not be empty');
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  /** Yields all `items` in random order, again and again. */
  *cycleItems<Item>(items: readonly Item[]): Generator<Item, never> {
    while (true) {
      const remainingItems = [...items];
      while (remainingItems.length > 0) yield* remainingItems.splice(this.pickInteger(0, remainingItems.length - 1), 1);
    }
  }

  sleepBetween(minimumMs: number, maximumMs: number): Promise<void> {
    return sleep(this.pickInteger(minimumMs, maximumMs));
  }
}
