import { expect, test } from "vitest";
import { measureLettering } from "./lettering";
import { findTitle } from "./title";

const PHONE = { kind: "phone", width: 390, height: 844 };
const BLACK = [0, 0, 0];
const BACK_ARROW = { x: 8, y: 56, w: 44, h: 44 };
const HEADING = { text: "Orders", x: 20, y: 130, w: 100, h: 16 };

function findTitleText(labels, { glyphs = [], picture, barIcon, viewport = PHONE } = {}) {
  const { width, height } = viewport;
  const magnitudes = new Uint8Array(width * height);
  if (picture) magnitudes.fill(20, picture.y * width, (picture.y + picture.h) * width);
  const surroundings = {
    glyphs,
    elements: picture ? [picture] : [],
    map: { width, height, magnitudes },
    pixelsPerPoint: 1,
  };
  return findTitle(labels, barIcon, viewport, (label) => measureLettering(label, surroundings))
    ?.text;
}

test("the first item of a menu is not its title", () => {
  const labels = ["Archive", "Share", "About"].map((text, index) => ({
    ...HEADING,
    text,
    y: 20 + 60 * index,
  }));

  expect(findTitleText(labels)).toBeUndefined();
});

test("large text on a picture is not the title", () => {
  const caption = { text: "EXPLAINED", x: 50, y: 220, w: 200, h: 30 };
  const picture = { x: 0, y: 200, w: 390, h: 200 };

  expect(findTitleText([HEADING, caption], { picture })).toBe("Orders");
});

test("a word with a capital inside it is a logo", () => {
  expect(findTitleText([{ ...HEADING, text: "FrondShop", y: 70 }, HEADING])).toBe("Orders");
});

test("such a word is the title beside a back arrow", () => {
  const label = { ...HEADING, text: "PayPal", x: 60, y: 70 };

  expect(findTitleText([label, HEADING], { barIcon: BACK_ARROW })).toBe("PayPal");
});

test("a word in two colours is a logo", () => {
  const glyphs = [BLACK, [220, 0, 90]].map((color, index) => ({
    x: 20 + 50 * index,
    y: 70,
    w: 50,
    h: 16,
    color,
  }));

  expect(findTitleText([{ ...HEADING, text: "Frond", y: 70 }, HEADING], { glyphs })).toBe("Orders");
});

test("a name in a desktop's top left corner is a logo", () => {
  const viewport = { kind: "desktop", width: 1440, height: 900 };

  expect(findTitleText([{ ...HEADING, text: "Frond", x: 120, y: 20 }, HEADING], { viewport })).toBe(
    "Orders",
  );
});

test("a heading that was recognised in part gives no title", () => {
  const unrecognizedLetter = { x: 122, y: 130, w: 12, h: 16, color: BLACK };

  expect(findTitleText([HEADING], { glyphs: [unrecognizedLetter] })).toBeUndefined();
});

test("small text whose box includes an icon is not the title", () => {
  const label = { text: "Add medicine", x: 200, y: 160, w: 150, h: 40 };
  const firstLetter = { x: 200, y: 175, w: 8, h: 10, color: BLACK };

  expect(findTitleText([HEADING, label], { glyphs: [firstLetter] })).toBe("Orders");
});
