import { describe, expect, test } from "vitest";
import {
  analyzeShapes,
  drawBox,
  drawCheckbox,
  drawDivider,
  drawLine,
  expectBox,
} from "../../../../test/support/fitted-boxes";

const PHONE = { width: 390, height: 500 };
const CENTERED = { align: "center" };

const drawDisc = (x, y, size, fill) => drawBox(x - size / 2, y - size / 2, size, size, fill, size);
const drawIcon = (x, y) => `<path d="M${x - 11} ${y + 10}h22l-11 -20z" fill="#333"/>`;
const drawMenuIcon = (x, y) =>
  [-8, 0, 8].map((offset) => drawBox(x - 11, y + offset, 22, 1, "#333", 0)).join("");
const drawChevron = (x, y, direction) =>
  `<path d="M${x} ${y - 7}l${7 * direction} 7l${-7 * direction} 7" fill="none" stroke="#555" stroke-width="2"/>`;
const drawTile = (x, y) => drawIcon(x, y) + drawLine("Maps", x, y + 26, { ...CENTERED, size: 12 });

describe("captioned icons", () => {
  test("a grid's cell is one pitch wide and high", async () => {
    const tiles = [150, 250].flatMap((y) => [65, 195, 325].map((x) => drawTile(x, y)));
    const fitAt = await analyzeShapes(PHONE, tiles);
    expect(fitAt(195, 176)).toEqual(expectBox(130, 112, 130, 100));
  });

  test("a tile that is alone in the last row is as wide as the others", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawTile(50, 150),
      drawTile(140, 150),
      drawTile(50, 240),
    ]);
    expect(fitAt(50, 266)).toEqual(expectBox(5, 207, 90, 90));
  });

  test("an icon includes its caption beside a bar's button", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(0, 180, 390, 64, "#eee", 0),
      drawTile(30, 200),
      drawTile(86, 200),
      drawBox(130, 192, 245, 40, "#d33"),
    ]);
    expect(fitAt(86, 226)).toEqual(expectBox(58, 180, 56, 64));
  });
});

describe("tabs", () => {
  const bar = drawBox(0, 175, 390, 50, "#eee", 0);

  test("a badge beside one tab's text leaves the cells equal", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      bar,
      ...[65, 195, 325].map((x) => drawLine("Recent", x, 200, CENTERED)),
      drawDisc(230, 196, 18, "#d33"),
    ]);
    expect(fitAt(65, 200)).toEqual(expectBox(0, 175, 130, 50));
  });

  test("the tabs of a bar that scrolls meet halfway", async () => {
    const tabs = [45, 130, 215, 300, 385].map((x) => drawLine("Music", x, 200, CENTERED));
    const fitAt = await analyzeShapes(PHONE, [bar, ...tabs]);
    expect(fitAt(130, 200)).toEqual(expectBox(88, 175, 85, 50));
  });

  test("two texts that each start with an icon are separate", async () => {
    const tabs = [40, 160].map((x) => drawIcon(x, 200) + drawLine("Music", x + 19, 200));
    const fitAt = await analyzeShapes(PHONE, [bar, ...tabs]);
    expect(fitAt(200, 200)).toEqual(expectBox(125, 175, 120, 50));
  });

  test("a selected segment in the colour of the border is apart from the others", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(40, 184, 310, 32, "#07f"),
      drawLine("Day", 70, 200, { ...CENTERED, color: "#fff" }),
      ...[100, 225].map(
        (x) => drawBox(x, 186, 123, 28, "#fff", 0) + drawLine("Month", x + 40, 200),
      ),
    ]);
    expect(fitAt(70, 200)).toEqual(expectBox(40, 184, 60, 32));
  });
});

describe("switches", () => {
  const row = drawBox(0, 175, 390, 50, "#fafafa", 0) + drawLine("Sounds", 90, 200);

  test.each([
    [
      "a knob inside its track",
      drawBox(20, 185, 51, 30, "#3c5", 15) + drawDisc(56, 200, 26, "#fff"),
      [14, 179, 63, 42],
    ],
    [
      "a knob larger than its track",
      drawBox(20, 193, 34, 14, "#9bf", 7) + drawDisc(47, 200, 20, "#36f"),
      [14, 184, 49, 32],
    ],
    [
      "a pale track",
      drawBox(20, 190, 40, 20, "#e8e8e8", 10) + drawDisc(30, 200, 16, "#fff"),
      [14, 184, 52, 32],
    ],
  ])("a switch with %s is apart from its row", async (_kind, shapes, box) => {
    const fitAt = await analyzeShapes(PHONE, [row, shapes]);
    expect(fitAt(40, 200)).toEqual(expectBox(...box));
  });
});

describe("rows", () => {
  test("a title of three letters gives its row", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(0, 175, 390, 50, "#eee", 0),
      drawLine("Tip", 16, 200),
      drawChevron(366, 200, 1),
    ]);
    expect(fitAt(26, 200)).toEqual(expectBox(0, 175, 390, 50));
  });

  test("a tall row of a bordered list is apart from the list", async () => {
    const rows = [101, 202, 303].map(
      (y) => drawBox(21, y, 348, 100, "#fff", 0) + drawLine("Order", 40, y + 24),
    );
    const fitAt = await analyzeShapes(PHONE, [drawBox(20, 100, 350, 304, "#ccc", 0), ...rows]);
    expect(fitAt(200, 250)).toEqual(expectBox(21, 202, 348, 100));
  });

  test("settings with subtitles and no dividers are rows", async () => {
    const settings = [130, 202].map(
      (y) =>
        drawLine("Theme", 16, y) + drawLine("Same as the device", 16, y + 20, { color: "#888" }),
    );
    const fitAt = await analyzeShapes(PHONE, settings);
    expect(fitAt(40, 202)).toEqual(expectBox(0, 175, 390, 72));
  });

  test("a title close to a detailed thumbnail gives its row", async () => {
    const rows = [100, 180, 260].flatMap((y) => [
      drawBox(12, y, 106, 62, "#357", 0),
      drawBox(104, y + 4, 11, 34, "#fc6", 0),
      drawLine("Spring", 122, y + 10) + drawLine("Short film", 122, y + 32, { color: "#888" }),
    ]);
    const fitAt = await analyzeShapes(PHONE, rows);
    expect(fitAt(140, 190)).toEqual(expectBox(0, 171, 390, 80));
  });

  test("each of two checkboxes in a row includes its caption", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(0, 175, 390, 50, "#eee", 0),
      ...[30, 220].map((x) => drawCheckbox(x, 200) + drawLine("By mail", x + 14, 200)),
    ]);
    expect(fitAt(260, 200)).toEqual(expectBox(201, 178, 97, 44));
  });

  test("an underlined field after an icon is apart from it", async () => {
    const fields = [140, 200, 260].map(
      (y) =>
        drawIcon(36, y) + drawLine("Name", 64, y, { color: "#999" }) + drawDivider(64, y + 17, 290),
    );
    const fitAt = await analyzeShapes(PHONE, fields);
    expect(fitAt(200, 200)).toEqual(expectBox(64, 181, 290, 37));
  });
});

describe("bars", () => {
  test("the thin lines of a menu icon are one control", async () => {
    const fitAt = await analyzeShapes(PHONE, [drawMenuIcon(350, 200)]);
    expect(fitAt(350, 204)).toEqual(expectBox(328, 178, 44, 44));
  });

  test("the name beside a menu icon is a link", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(16, 170, 358, 60),
      drawLine("Frond", 32, 200),
      drawMenuIcon(345, 200),
    ]);
    expect(fitAt(50, 200)).toEqual(expectBox(21, 178, 63, 44));
  });

  test("Cancel beside a search field is apart from the bar", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(0, 175, 390, 50, "#eee", 0),
      drawBox(12, 184, 290, 32, "#fff") + drawLine("Search", 40, 200, { color: "#999" }),
      drawLine("Cancel", 326, 200),
    ]);
    expect(fitAt(350, 200)).toEqual(expectBox(315, 178, 71, 44));
  });

  test("the icon in a top bar below a darker status bar is apart from the title", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(0, 0, 390, 24, "#aaa", 0) + drawLine("9:41", 8, 12) + drawLine("80%", 350, 12),
      drawBox(0, 24, 390, 56, "#ddd", 0) + drawIcon(28, 52) + drawLine("Inbox", 72, 52),
    ]);
    expect(fitAt(28, 52)).toEqual(expectBox(6, 30, 44, 44));
  });

  test("the icon at the start of a wide button gives the button", async () => {
    const fitAt = await analyzeShapes(PHONE, [
      drawBox(24, 176, 342, 48),
      drawIcon(52, 200),
      drawLine("Continue", 195, 200, CENTERED),
    ]);
    expect(fitAt(52, 202)).toEqual(expectBox(24, 176, 342, 48));
  });
});

test("the five icons of a rating are separate", async () => {
  const fitAt = await analyzeShapes(
    PHONE,
    [100, 126, 152, 178, 204].map((x) => drawIcon(x, 200)),
  );
  expect(fitAt(152, 202)).toEqual(expectBox(138, 182, 28, 36));
});

test("a stepper's sign takes the stepper's height", async () => {
  const signs = [120, 160, 200].map((x) => drawLine("+", x, 200, CENTERED));
  const fitAt = await analyzeShapes(PHONE, [drawBox(100, 178, 150, 44), ...signs]);
  expect(fitAt(160, 200)).toEqual(expectBox(144, 178, 31, 44));
});
