import { v4 as formatUuid } from 'uuid';

export interface Random {
  /** Returns a number in [0, 1). */
  drawFraction(): number;
  /** Returns an integer in [0, limit). */
  drawInteger(limit: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
  drawUuid(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const UUID_BYTE_COUNT = 16;

/** Returns a Park-Miller generator. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  // The state must not be 0, and a small state gives a small first value.
  let state = (((seed % (MODULUS - 1)) + 1) * MULTIPLIER) % MODULUS;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function drawInteger(limit: number) {
    return Math.floor(drawFraction() * limit);
  }

  return {
    drawFraction,
    drawInteger,
    drawItem(items) {
      const item = items[drawInteger(items.length)];
      if (item === undefined) {
        throw new Error('Cannot draw an item from an empty list');
      }
      return item;
    },
    drawUuid() {
      const bytes = new Uint8Array(UUID_BYTE_COUNT).map(() => drawInteger(256));
      return formatUuid({ random: bytes });
    },
  };
}
