import { expect, test } from "vitest";
import { decodeImagePair } from "../../../../test/support/image-pairs";
import { createBanner, createRow, renderLayout } from "../../../../test/support/screen-layouts";
import { createImagePair } from "./image-pair";
import { locateBars } from "./locate-bars";

const LAYOUT = {
  blocks: [createRow("Account"), createRow("Privacy")],
  height: 700,
  headerHeight: 80,
  footerHeight: 64,
};

test.each([
  ["a banner below the header", { blocks: [createBanner(), ...LAYOUT.blocks] }],
  ["a taller frame at another scale", { height: 1000, scale: 3 }],
  ["a taller header", { headerHeight: 120 }],
  ["a shorter header", { headerHeight: 68 }],
  ["a taller footer", { footerHeight: 90 }],
  ["a shorter footer", { footerHeight: 52 }],
])("the bars are found after %s", async (_title, changes) => {
  const layout = { ...LAYOUT, ...changes };
  const [first, second] = await Promise.all([LAYOUT, layout].map(renderLayout));
  const pair = createImagePair(await decodeImagePair(first.image, second.image));

  const { header, footer } = locateBars(pair, { header: 80 / 700, footer: 64 / 700 });

  expect([header, footer].map((fraction) => Math.round(fraction * layout.height))).toEqual([
    layout.headerHeight,
    layout.footerHeight,
  ]);
});
