import type { ReactNode } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "../plain-view";
import { RADIUS } from "../theme/tokens";
import { Backdrop } from "./backdrop";
import { Layer } from "./layer";
import type { LayerProps } from "./layer-props";

const OFFSET = 4;
const WINDOW_MARGIN = 12;
const MIN_WIDTH = 208;
const MAX_WIDTH = 320;

/** A surface beside `anchor`, on the side of the window that has more room. */
export function Popover({
  anchor,
  label,
  onClose,
  children,
}: LayerProps & { anchor: LayoutRectangle }): ReactNode {
  const window = useWindowDimensions();
  const spaceBelow = window.height - anchor.y - anchor.height;
  const opensDownward = spaceBelow >= Math.min(anchor.y, 360);
  const opensRightward = anchor.x + MAX_WIDTH + WINDOW_MARGIN <= window.width;
  const frame: ViewStyle = {
    position: "absolute",
    minWidth: Math.max(anchor.width, MIN_WIDTH),
    maxWidth: Math.max(anchor.width, MAX_WIDTH),
    maxHeight: (opensDownward ? spaceBelow : anchor.y) - WINDOW_MARGIN,
    ...(opensDownward
      ? { top: anchor.y + anchor.height + OFFSET }
      : { bottom: window.height - anchor.y + OFFSET }),
    ...(opensRightward ? { left: anchor.x } : { right: window.width - anchor.x - anchor.width }),
  };
  return (
    <Layer label={label} onClose={onClose}>
      <Backdrop isDimmed={false} onPress={onClose} />
      <PlainView style={frame}>
        <View style={styles.surface}>
          <ScrollView>{children}</ScrollView>
        </View>
      </PlainView>
    </Layer>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
    boxShadow: theme.overlayShadow,
  },
}));
