import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "@/ui/plain-view";

/** The dashed outline of a suggestion, inside a view that has the size of its screen's picture. */
export function SuggestedBox({ rect: { x, y, w, h } }: { rect: Rect }): ReactNode {
  return (
    <PlainView
      testID="suggested-box"
      pointerEvents="none"
      style={{
        position: "absolute",
        left: `${x * 100}%`,
        top: `${y * 100}%`,
        width: `${w * 100}%`,
        height: `${h * 100}%`,
      }}
    >
      <View style={[styles.outline, styles.halo]} />
      <View style={[styles.outline, styles.dashes]} />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  outline: { position: "absolute", inset: 1, borderWidth: 2, borderRadius: 6 },
  halo: { borderColor: MARK_COLORS.halo },
  dashes: {
    borderStyle: "dashed",
    borderColor: MARK_COLORS.hotspot,
    backgroundColor: `${MARK_COLORS.hotspot}14`,
  },
});
