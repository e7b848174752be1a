import type { Org } from "@taptrail/protocol/accounts";
import MenuIcon from "lucide-react-native/icons/menu";
import { useEffect, useState, type ReactNode } from "react";
import { IconButton } from "@/ui/controls/button";
import { Backdrop } from "@/ui/overlays/backdrop";
import { Layer } from "@/ui/overlays/layer";
import { createDrawerMotion, DRAWER_WIDTH } from "./drawer-motion";
import { Animated } from "./plain-animated";
import { Sidebar } from "./sidebar";
import { CloseDrawerContext } from "./sidebar-item";

const BACKDROP_FRAME = { position: "absolute", inset: 0 } as const;
const PANEL_FRAME = { position: "absolute", top: 0, bottom: 0, flexDirection: "row" } as const;

interface DrawerProps {
  org: Org | undefined;
  onClose(): void;
}

function Drawer({ org, onClose }: DrawerProps): ReactNode {
  const [motion] = useState(() => createDrawerMotion(onClose));
  useEffect(() => motion.slideIn(), [motion]);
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

export function DrawerButton({ org }: Pick<DrawerProps, "org">): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={MenuIcon} label="Menu" onPress={() => setIsOpen(true)} />
      {isOpen && <Drawer org={org} onClose={() => setIsOpen(false)} />}
    </>
  );
}
