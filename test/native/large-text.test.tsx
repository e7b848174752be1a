import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { measurePicker } from "@/features/screen-picker/measure-picker";
import { Button } from "@/ui/controls/button";

const DEFAULT_WINDOW = Dimensions.get("window");

afterAll(() => Dimensions.set({ window: DEFAULT_WINDOW, screen: DEFAULT_WINDOW }));

test.each([
  { fontScale: 1, expectedLineCount: 1 },
  { fontScale: 1.5, expectedLineCount: 2 },
])(
  "at a font scale of $fontScale a docked button's label takes up to $expectedLineCount lines",
  ({ fontScale, expectedLineCount }) => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale }, screen: DEFAULT_WINDOW });

    render(<Button fill label="Send invitation" />);

    expect(screen.getByText("Send invitation")).toHaveProp("numberOfLines", expectedLineCount);
  },
);

test.each([
  { fontScale: 1, expectedTileCount: 5 },
  { fontScale: 1.5, expectedTileCount: 3 },
])(
  "at a font scale of $fontScale a phone's picker has $expectedTileCount screens in a row",
  ({ fontScale, expectedTileCount }) => {
    const metrics = measurePicker({
      layout: "grid",
      width: 366,
      maxHeight: 400,
      fontScale,
      thumbnailRatio: 2,
      screenCount: 20,
      textLineCount: 2,
    });

    expect(metrics.tilesPerLine).toBe(expectedTileCount);
  },
);
