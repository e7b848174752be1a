import {
  AccessibilityInfo,
  Easing,
  PanResponder,
  Platform,
  type GestureResponderHandlers,
} from "react-native";
import { MOTION_MS } from "@/ui/theme/tokens";
import { Animated } from "./plain-animated";

export const DRAWER_WIDTH = 288;

/** Wider than the strip in which Android's own Back gesture starts. */
const EDGE_WIDTH = 48;
const SWIPE_ACTIVATION_DISTANCE = 16;
/** A released swipe is projected this far ahead to decide whether it opens or closes the drawer. */
const SWIPE_PROJECTION_MS = 200;

export interface DrawerMotion {
  /** From -DRAWER_WIDTH when closed to 0 when open. */
  offset: Animated.Value;
  backdropOpacity: Animated.AnimatedInterpolation<number>;
  /** For the page: a swipe from its left edge pulls the drawer in. */
  edgeSwipeHandlers: GestureResponderHandlers;
  /** For the drawer: a swipe to the left pushes it out. */
  swipeHandlers: GestureResponderHandlers;
  open(): void;
  slideOut(): void;
}

/** Uses React Native's own Animated, because the web app's first load has no room for Reanimated. */
export function createDrawerMotion(setIsOpen: (isOpen: boolean) => void): DrawerMotion {
  const offset = new Animated.Value(-DRAWER_WIDTH);

  async function slideTo(toValue: number, onEnd?: () => void): Promise<void> {
    Animated.timing(offset, {
      toValue,
      duration: (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : MOTION_MS.regular,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    }).start(onEnd);
  }
  const slideIn = (): void => void slideTo(0);
  const slideOut = (): void => void slideTo(-DRAWER_WIDTH, () => setIsOpen(false));

  function mountDrawer(): void {
    offset.setValue(-DRAWER_WIDTH);
    setIsOpen(true);
  }

  const { panHandlers: edgeSwipeHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { moveX, dx, dy }) =>
      moveX - dx < EDGE_WIDTH && dx > Math.max(SWIPE_ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderGrant: mountDrawer,
    onPanResponderMove: (_event, { dx }) => offset.setValue(Math.min(dx - DRAWER_WIDTH, 0)),
    onPanResponderRelease: (_event, { dx, vx }) =>
      dx + vx * SWIPE_PROJECTION_MS > DRAWER_WIDTH / 3 ? slideIn() : slideOut(),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: slideOut,
  });
  const { panHandlers: swipeHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      -dx > Math.max(SWIPE_ACTIVATION_DISTANCE, Math.abs(dy)),
    onPanResponderMove: (_event, { dx }) => offset.setValue(Math.min(dx, 0)),
    onPanResponderRelease: (_event, { dx, vx }) =>
      dx + vx * SWIPE_PROJECTION_MS < -DRAWER_WIDTH / 3 ? slideOut() : slideIn(),
    onPanResponderTerminate: slideIn,
  });
  const backdropOpacity = offset.interpolate({
    inputRange: [-DRAWER_WIDTH, 0],
    outputRange: [0, 1],
  });
  return {
    offset,
    backdropOpacity,
    edgeSwipeHandlers,
    swipeHandlers,
    slideOut,
    open() {
      mountDrawer();
      slideIn();
    },
  };
}
