import type { Org } from "@taptrail/protocol/accounts";
import MenuIcon from "lucide-react-native/icons/menu";
import { createContext, useState, type ReactNode } from "react";
import { useRequiredContext } from "@/data/required-context";
import type { DrawerFrameProps } from "@/layout/frame-parts";
import { IconButton } from "@/ui/controls/button";
import { Backdrop } from "@/ui/overlays/backdrop";
import { Layer } from "@/ui/overlays/layer";
import { PlainView } from "@/ui/plain-view";
import { createDrawerMotion, DRAWER_WIDTH, type DrawerMotion } from "./drawer-motion";
import { Animated } from "./plain-animated";
import { Sidebar } from "./sidebar";
import { CloseDrawerContext } from "./sidebar-item";

const BACKDROP_FRAME = { position: "absolute", inset: 0 } as const;
const PANEL_FRAME = { position: "absolute", top: 0, bottom: 0, flexDirection: "row" } as const;

const MotionContext = createContext<DrawerMotion | null>(null);

interface DrawerProps {
  motion: DrawerMotion;
  org: Org | undefined;
  onClose(): void;
}

function Drawer({ org, motion, onClose }: DrawerProps): ReactNode {
  return (
    <Layer label="Menu" onClose={motion.slideOut}>
      <Animated.View style={[BACKDROP_FRAME, { opacity: motion.backdropOpacity }]}>
        <Backdrop isDimmed onPress={motion.slideOut} />
      </Animated.View>
      <Animated.View
        {...motion.swipeHandlers}
        style={[PANEL_FRAME, { transform: [{ translateX: motion.offset }] }]}
      >
        <CloseDrawerContext value={onClose}>
          <Sidebar org={org} width={DRAWER_WIDTH} />
        </CloseDrawerContext>
      </Animated.View>
    </Layer>
  );
}

export function DrawerFrame({ org, isEnabled, children }: DrawerFrameProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [motion] = useState(() => createDrawerMotion(setIsOpen));
  return (
    <PlainView {...(isEnabled && motion.edgeSwipeHandlers)} style={{ flex: 1 }}>
      <MotionContext value={motion}>{children}</MotionContext>
      {isEnabled && isOpen && <Drawer org={org} motion={motion} onClose={() => setIsOpen(false)} />}
    </PlainView>
  );
}

export function DrawerButton(): ReactNode {
  const motion = useRequiredContext(MotionContext, "DrawerFrame");
  return <IconButton icon={MenuIcon} label="Menu" onPress={motion.open} />;
}
