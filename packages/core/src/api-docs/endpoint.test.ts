import { expect, test } from "vitest";
import { fitPath } from "./endpoint";

test.each([
  ["/pots", "/pots"],
  ["/pots/{id}/glazes", "/pots/{id}\n/glazes"],
  ["/studios/{studio}/kilns/{kiln}/shelves", "/studios/{s…\niln}/shelves"],
])("%s fits 12 columns", (path, expected) => {
  expect(fitPath(path, 12)).toBe(expected);
});
