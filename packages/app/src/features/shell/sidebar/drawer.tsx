import type { Org } from "@taptrail/protocol/accounts";
import MenuIcon from "lucide-react-native/icons/menu";
import { useEffect, useState, type ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton } from "@/ui/controls/button";
import { Backdrop } from "@/ui/overlays/backdrop";
import { Layer } from "@/ui/overlays/layer";
import { MOTION_MS } from "@/ui/theme/tokens";
import { Sidebar } from "./sidebar";
import { CloseDrawerContext } from "./sidebar-item";

const DRAWER_WIDTH = 288;
const SWIPE_ACTIVATION_DISTANCE = 16;
/** A released swipe is projected this far ahead, in seconds, to decide whether it closes. */
const SWIPE_PROJECTION_TIME = 0.2;
const TIMING = { duration: MOTION_MS.regular };

const BACKDROP_FRAME = { position: "absolute", inset: 0 } as const;
const PANEL_FRAME = { position: "absolute", top: 0, bottom: 0, flexDirection: "row" } as const;

interface DrawerProps {
  org: Org | undefined;
  onClose(): void;
}

function Drawer({ org, onClose }: DrawerProps): ReactNode {
  const offset = useSharedValue(-DRAWER_WIDTH);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  function slideOut(): void {
    "worklet";
    offset.set(withTiming(-DRAWER_WIDTH, TIMING, () => scheduleOnRN(onClose)));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(-SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }) => {
      if (translationX + velocityX * SWIPE_PROJECTION_TIME < -DRAWER_WIDTH / 3) slideOut();
      else offset.set(withTiming(0, TIMING));
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 + offset.get() / DRAWER_WIDTH }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Layer label="Menu" onClose={slideOut}>
      <Animated.View style={[BACKDROP_FRAME, backdropStyle]}>
        <Backdrop isDimmed onPress={slideOut} />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[PANEL_FRAME, panelStyle]}>
          <CloseDrawerContext value={onClose}>
            <Sidebar org={org} width={DRAWER_WIDTH} />
          </CloseDrawerContext>
        </Animated.View>
      </GestureDetector>
    </Layer>
  );
}

export function DrawerButton({ org }: Pick<DrawerProps, "org">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={MenuIcon} label="Menu" onPress={() => setIsOpen(true)} />
      {isOpen && <Drawer org={org} onClose={() => setIsOpen(false)} />}
    </>
  );
}
