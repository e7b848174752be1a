import { PortalProvider } from "@gorhom/portal";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet, Text } from "react-native";
import { Backdrop } from "@/ui/overlays/backdrop";
import { Layer } from "@/ui/overlays/layer";
import { LayerBase } from "@/ui/overlays/layer-stack";
import { TapShieldHost } from "@/ui/tap-shield";

function LayeredPage({ labels }) {
  return (
    <TapShieldHost>
      <PortalProvider>
        <LayerBase>
          <Text>Page</Text>
          {labels.map((label) => (
            <Layer key={label} label={label} onClose={() => {}}>
              <Text>{label}</Text>
            </Layer>
          ))}
        </LayerBase>
      </PortalProvider>
    </TapShieldHost>
  );
}

function isHiddenFromTalkBack(element) {
  if (!element) return false;
  return (
    element.props.importantForAccessibility === "no-hide-descendants" ||
    isHiddenFromTalkBack(element.parent)
  );
}

function listTalkBackTexts() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .filter((element) => !isHiddenFromTalkBack(element))
    .map(({ props }) => props.children);
}

test("TalkBack reaches only the top layer", () => {
  render(<LayeredPage labels={["Sheet", "Confirmation"]} />);

  expect(listTalkBackTexts()).toEqual(["Confirmation"]);
});

test("TalkBack reaches the page again after the last layer closes", () => {
  render(<LayeredPage labels={["Sheet"]} />).rerender(<LayeredPage labels={[]} />);

  expect(listTalkBackTexts()).toEqual(["Page"]);
});

test("a popover's backdrop has a background only on Android, where gestures need one to stop", () => {
  render(<Backdrop isDimmed={false} onPress={() => {}} />);
  const { backgroundColor } = StyleSheet.flatten(screen.root.props.style);

  expect(backgroundColor !== undefined).toBe(Platform.OS === "android");
});

describe("the position of a tap that opens a layer", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(<LayeredPage labels={[]} />);
    fireEvent(screen.root, "touchStart", { nativeEvent: { pageX: 100, pageY: 200 } });
    screen.rerender(<LayeredPage labels={["Sheet"]} />);
  });

  const queryShield = () => screen.queryByTestId("tap-shield", { includeHiddenElements: true });

  test("is covered", () => {
    expect(queryShield()).toHaveStyle({ left: 76, top: 176, padding: 24 });
  });

  test("is uncovered after 350 ms", () => {
    act(() => jest.advanceTimersByTime(350));

    expect(queryShield()).toBeNull();
  });
});
