import type { PlayEngine } from "@taptrail/core/play/engine";
import MenuIcon from "lucide-react-native/icons/menu";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { isFocusVisible } from "@/platform/focus-visible";
import { useIsScreenReaderEnabled } from "@/platform/use-screen-reader";
import type { Command } from "@/ui/command";
import { Touchable } from "@/ui/controls/touchable";
import { Icon } from "@/ui/icon";
import { Menu } from "@/ui/overlays/menu";
import { RADIUS } from "@/ui/theme/tokens";
import { useFlash } from "./surface/use-flash";
import { usePlayEvent } from "./use-play-event";

const VISIBLE_DURATION_MS = 4000;

const CONTAINER_STYLE = {
  position: "absolute",
  top: "62%",
  right: 0,
  transitionProperty: "opacity",
  transitionDuration: 150,
} as const;

interface PlayMenuProps {
  engine: PlayEngine;
  title: string;
  commands: Command[];
}

/** Play's commands on a phone. Their tab shows for a moment after a missed tap, with the reveal. */
export function PlayMenu({ engine, title, commands }: PlayMenuProps): ReactNode {
  const { right } = useSafeAreaInsets();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [flash, startFlash] = useFlash<void>(VISIBLE_DURATION_MS);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);
  const isVisible = flash !== null || hasKeyboardFocus || isScreenReaderEnabled;
  usePlayEvent(engine, (event) => {
    if (event.type === "tap" && event.isMiss) startFlash();
  });

  return (
    <Menu title={title} commands={commands}>
      {(trigger) => (
        <Animated.View
          pointerEvents={isVisible ? "auto" : "none"}
          style={[CONTAINER_STYLE, { opacity: isVisible ? 1 : 0 }]}
        >
          <Touchable
            {...trigger}
            label="Play menu"
            feedback="fade"
            onFocus={() => setHasKeyboardFocus(isFocusVisible())}
            onBlur={() => setHasKeyboardFocus(false)}
            style={styles.target}
          >
            <View style={styles.tab(right)}>
              <Icon icon={MenuIcon} size={14} />
            </View>
          </Touchable>
        </Animated.View>
      )}
    </Menu>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: 44, alignItems: "flex-end" },
  tab: (rightInset: number) => ({
    minWidth: 24 + rightInset,
    paddingRight: rightInset,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
    backgroundColor: theme.colors.card,
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.3)",
  }),
}));
