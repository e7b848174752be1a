import { randomUUID } from "node:crypto";
import { PortalProvider } from "@gorhom/portal";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, PixelRatio, ScrollView, TextInput } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { RasterImage } from "@/features/images/raster-image";
import { openStorage } from "@/platform/open-storage";
import { BottomPanel } from "@/ui/overlays/bottom-panel";
import { Layer } from "@/ui/overlays/layer";

afterEach(() => jest.restoreAllMocks());

test("reopening a database reuses its connection", async () => {
  const name = randomUUID();

  expect(await openStorage(name)).toBe(await openStorage(name));
});

test("opening a layer dismisses the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  render(<Layer label="Confirmation" onClose={() => {}} />, { wrapper: PortalProvider });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe("RasterImage", () => {
  function renderFrameStyle(width, height) {
    render(<RasterImage uri="file:///tile-0.webp" top={0} width={width} height={height} />);
    return screen.getByTestId("raster-frame").props.style;
  }

  test("keeps its layout size during a small zoom", () => {
    const { width, height } = renderFrameStyle(390, 844);

    expect(renderFrameStyle(390 * 1.3, 844 * 1.3)).toMatchObject({ width, height });
  });

  test("is scaled to the requested size", () => {
    const { width, height, transform } = renderFrameStyle(390, 844);
    const [{ scaleX }, { scaleY }] = transform;

    expect([width * scaleX, height * scaleY]).toEqual([expect.closeTo(390), expect.closeTo(844)]);
  });

  test("limits the bitmap of a tall image to 8192 pixels", () => {
    const { height } = renderFrameStyle(390, 10_000);

    expect(height * PixelRatio.get()).toBeLessThanOrEqual(8192);
  });
});

describe("a sheet that the keyboard shortens to 400 points", () => {
  const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };

  /** Returns the offsets that the sheet scrolls to, for a focused input 44 points high. */
  function shortenSheet(inputTop) {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 44),
    });
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <BottomPanel onClose={() => {}}>
          <TextInput />
        </BottomPanel>
      </SafeAreaProvider>,
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const scrollTo = scrollView.instance.scrollTo.mockClear();

    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 400 } } });

    return scrollTo.mock.calls.map(([{ y }]) => y);
  }

  test("scrolls to a covered input", () => {
    expect(shortenSheet(700)).toEqual([376]);
  });

  test("does not scroll for a visible input", () => {
    expect(shortenSheet(100)).toEqual([]);
  });
});
