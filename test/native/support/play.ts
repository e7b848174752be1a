import { fireEvent, screen } from "@testing-library/react-native";

const PHONE_SIZE = { width: 390, height: 844 };

/** The test renderer has no layout, so the stage is told its size. */
export async function layOutStage() {
  fireEvent(await screen.findByTestId("play-stage"), "layout", {
    nativeEvent: { layout: PHONE_SIZE },
  });
}

/** Puts a finger on each of `points`, which are `[x, y]` fractions. Returns the function that lifts them. */
export function touchSurface(...points: number[][]) {
  const surface = screen.getByTestId("play-surface");
  const touches = points.map(([x, y], identifier) => ({
    identifier,
    pageX: x * PHONE_SIZE.width,
    pageY: y * PHONE_SIZE.height,
  }));
  fireEvent(surface, "touchStart", { nativeEvent: { changedTouches: touches, touches } });
  return () =>
    fireEvent(surface, "touchEnd", { nativeEvent: { changedTouches: touches, touches: [] } });
}

export function tapSurface(...points: number[][]) {
  touchSurface(...points)();
}

export function dragOnSurface(start: number[], [x, y]: number[]) {
  const liftFinger = touchSurface(start);
  const touches = [{ identifier: 0, pageX: x * PHONE_SIZE.width, pageY: y * PHONE_SIZE.height }];
  fireEvent(screen.getByTestId("play-surface"), "touchMove", {
    nativeEvent: { changedTouches: touches, touches },
  });
  liftFinger();
}
