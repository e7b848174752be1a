import { describe, expect, test } from "vitest";
import {
  analyzeShapes,
  drawBox,
  drawCheckbox,
  drawDivider,
  drawLine,
  expectBox,
} from "../../../../test/support/fitted-boxes";

const PHONE = { width: 390, height: 700 };
const DESKTOP = { width: 1440, height: 300 };
const TALL_DESKTOP = { width: 1440, height: 560 };
const MENU_NAMES = ["Orders", "Products", "Customers", "Reports"];

const drawMenu = (x, firstY, pitch, style = {}) =>
  MENU_NAMES.map((name, index) => drawLine(name, x, firstY + index * pitch, style));

describe("links", () => {
  const sentenceStart = drawLine("You have not joined yet?", 220, 200, { align: "right" });

  test.each([
    ["pink", drawLine("Register", 225, 200, { color: "#e91e63" })],
    ["green", drawLine("Register", 225, 200, { color: "#0a8f4c" })],
    ["bold", drawLine("Register", 225, 200, { weight: 800, size: 14.5 })],
    ["underlined", drawLine("Register", 225, 200) + drawBox(225, 207, 57, 1, "#222", 0)],
  ])("a %s word in a sentence gets its own box", async (_style, link) => {
    const fitAt = await analyzeShapes(PHONE, [sentenceStart, link]);
    expect(fitAt(250, 200)).toEqual(expectBox(222, 179, 72, 44));
  });

  test("the parts of a breadcrumb are separate", async () => {
    const fitAt = await analyzeShapes(DESKTOP, [drawLine("Orders  /  Returns", 100, 150)]);
    expect(fitAt(120, 150)).toEqual(expectBox(86, 129, 71, 42));
  });

  test("a breadcrumb's narrow icon is apart from the next link", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(100, 194, 10, 12, "#222", 0),
      drawLine("/  Orders", 118, 200),
    ]);
    expect(fitAt(105, 200)).toEqual(expectBox(90, 184, 31, 31));
  });

  test("the boxes of stacked links end halfway to each other", async () => {
    const fitAt = await analyzeShapes(DESKTOP, drawMenu(600, 130, 22));
    expect(fitAt(620, 152)).toEqual(expectBox(587, 141, 90, 22));
  });
});

describe("checkboxes", () => {
  test("a checkbox is apart from its caption", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawCheckbox(40, 200),
      drawLine("Remember me", 54, 200),
    ]);
    expect(fitAt(40, 200)).toEqual(expectBox(24, 184, 27, 32));
  });

  test("a checkbox at the end of a menu's row is apart from it", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(16, 178, 358, 44),
      ...drawMenu(36, 200, 44),
      drawCheckbox(310, 244),
    ]);
    expect(fitAt(310, 244)).toEqual(expectBox(294, 228, 32, 32));
  });

  test("a checkbox is apart from its table row", async () => {
    const fitAt = await analyzeShapes(DESKTOP, [
      drawBox(300, 126, 900, 48),
      drawCheckbox(330, 150),
      drawLine("Invoice for March", 400, 150),
    ]);
    expect(fitAt(330, 150)).toEqual(expectBox(314, 134, 32, 32));
  });
});

describe("menus", () => {
  test("items take the shape of the selected one's highlight", async () => {
    const fitAt = await analyzeShapes(DESKTOP, [
      drawBox(400, 40, 240, 40),
      ...drawMenu(416, 60, 40),
    ]);
    expect(fitAt(440, 140)).toEqual(expectBox(400, 120, 240, 40));
  });

  test("a sidebar's item after a heading is a row", async () => {
    const fitAt = await analyzeShapes(TALL_DESKTOP, [
      drawBox(0, 0, 240, 560, "#eee", 0),
      ...drawMenu(24, 100, 44),
      drawDivider(0, 280, 240),
      drawLine("ACCOUNT", 24, 310, { size: 11 }),
      drawLine("Profile", 24, 350),
    ]);
    expect(fitAt(40, 350)).toEqual(expectBox(0, 328, 240, 44));
  });

  test("a right-to-left sidebar has rows", async () => {
    const fitAt = await analyzeShapes(TALL_DESKTOP, [
      drawBox(1200, 0, 240, 560, "#eee", 0),
      ...drawMenu(1416, 100, 44, { align: "right" }),
    ]);
    expect(fitAt(1390, 144)).toEqual(expectBox(1200, 122, 240, 44));
  });

  test("a menu that was exported on its own has rows", async () => {
    const fitAt = await analyzeShapes({ width: 520, height: 480 }, [
      `<g transform="scale(2.5)">${drawMenu(16, 24, 48).join("")}</g>`,
    ]);
    expect(fitAt(100, 180)).toEqual(expectBox(0, 119, 520, 120));
  });
});

describe("fields with no outline", () => {
  test("the value after a row's caption reaches to the end of the row", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      ...[176, 224, 272].map((y) => drawDivider(16, y, 374)),
      ...[200, 248].map(
        (y) => drawLine("Name", 16, y) + drawLine("First name", 120, y, { color: "#aaa" }),
      ),
    ]);
    expect(fitAt(260, 200)).toEqual(expectBox(119, 184, 259, 32));
  });

  test("a line under a placeholder is a field", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawLine("Email", 40, 200),
      drawDivider(40, 217, 310),
    ]);
    expect(fitAt(200, 200)).toEqual(expectBox(40, 181, 310, 37));
  });
});

describe("a card with several lines", () => {
  const card = [
    drawBox(20, 110, 350, 170),
    drawLine("Winter sale", 40, 140),
    ...[190, 210, 230].map((y) => drawLine("Coats, boots and scarves", 40, y)),
  ];

  test("a finger selects the card", async () => {
    const fitAt = await analyzeShapes(PHONE, card);
    expect(fitAt(70, 140)).toEqual(expectBox(20, 110, 350, 170));
  });

  test("a pointer selects the line", async () => {
    const fitAt = await analyzeShapes(DESKTOP, card);
    expect(fitAt(70, 140)).toEqual(expectBox(26, 119, 105, 42));
  });
});

test("the small cells of a pager are separate", async () => {
  const fitAt = await analyzeShapes(
    PHONE,
    ["1", "2", "3"].map(
      (digit, index) =>
        drawBox(100 + 31 * index, 186, 28, 28, "#ddd", 3) + drawLine(digit, 110 + 31 * index, 200),
    ),
  );
  expect(fitAt(145, 200)).toEqual(expectBox(131, 186, 28, 28));
});

test("small icons that stand close together are separate", async () => {
  const fitAt = await analyzeShapes(
    PHONE,
    [100, 120].map((x) => drawBox(x, 194, 11, 11, "#555", 0)),
  );
  expect(fitAt(105, 200)).toEqual(expectBox(90, 184, 26, 31));
});

test("a picture inside a card's margin gives the card", async () => {
  const fitAt = await analyzeShapes(PHONE, [
    drawBox(20, 100, 170, 190),
    drawBox(32, 112, 146, 110, "#9bd"),
    drawLine("Plan", 32, 250),
  ]);
  expect(fitAt(100, 160)).toEqual(expectBox(20, 100, 170, 190));
});

test("a button that is round at one end only is whole", async () => {
  const fitAt = await analyzeShapes(PHONE, [
    `<path d="M64 176h136v48h-136a24 24 0 0 1 0-48" fill="#ddd"/>`,
    drawLine("Week", 100, 200),
  ]);
  expect(fitAt(120, 200)).toEqual(expectBox(40, 176, 160, 48));
});

test("a name in the header includes its avatar", async () => {
  const fitAt = await analyzeShapes(DESKTOP, [
    drawBox(1200, 14, 36, 36, "#555", 18),
    drawLine("Account", 1246, 32),
  ]);
  expect(fitAt(1270, 32)).toEqual(expectBox(1194, 10, 116, 44));
});

test("pairs of buttons below a card's header are not a menu", async () => {
  const buttons = [174, 228, 282].flatMap((y) =>
    [50, 210].map((x) => drawBox(x, y - 19, 130, 38, "#cde") + drawLine("Action", x + 40, y)),
  );
  const header = drawBox(30, 96, 330, 48) + drawLine("Buttons", 90, 120);
  const fitAt = await analyzeShapes(PHONE, [header, ...buttons]);
  expect(fitAt(110, 228)).toEqual(expectBox(50, 209, 130, 38));
});

test("a bar's first icon is apart from text that is far from it", async () => {
  const fitAt = await analyzeShapes(PHONE, [
    drawBox(16, 170, 358, 60),
    `<path d="M44 208h18l-9 -16z" fill="#333"/>`,
    drawLine("Search", 130, 200),
  ]);
  expect(fitAt(53, 202)).toEqual(expectBox(31, 178, 44, 44));
});
