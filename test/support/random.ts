import { createHash } from "node:crypto";

export type Random = ReturnType<typeof createRandom>;

/** A reproducible sequence for `seed`. */
export function createRandom(seed: number | string) {
  let drawCount = 0;
  const nextFraction = () =>
    createHash("md5").update(`${seed}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));
  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}
