import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { CanvasRect } from "@taptrail/core/geometry/canvas-space";
import { clamp } from "@taptrail/core/geometry/rect";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SuggestedBox } from "@/features/suggestions/suggested-box";
import { Text } from "@/ui/text";
import { THEMES } from "@/ui/theme/tokens";
import { Pinned } from "../canvas/pinned-layer";
import { useScreenSuggestions } from "./use-screen-suggestions";

const LABEL_WIDTHS = { min: 56, max: 140 };
const LABEL_HEIGHT = 16;

export function SuggestionBoxes(): ReactNode {
  return useScreenSuggestions().map(({ id, link }) => <SuggestedBox key={id} rect={link} />);
}

/** The target of each suggestion, on its top edge, where it leaves the control's own text clear. */
export function SuggestionLabels({ frame }: { frame: CanvasRect }): ReactNode {
  return useScreenSuggestions().map(({ id, link: { x, y, w, h, target } }) => {
    // Zoomed out, the labels of adjacent rows would cover each other.
    if (h * frame.height < LABEL_HEIGHT) return null;
    const width = clamp(w * frame.width, LABEL_WIDTHS.min, LABEL_WIDTHS.max);
    return (
      <Pinned
        key={id}
        point={{ x: x + w / 2, y }}
        style={{ left: -width / 2, top: -LABEL_HEIGHT * 0.7, width, alignItems: "center" }}
      >
        <View aria-hidden style={styles.label}>
          <Text font="medium" numberOfLines={1} allowFontScaling={false} style={styles.text}>
            + {target?.name ?? "Back"}
          </Text>
        </View>
      </Pinned>
    );
  });
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: MARK_COLORS.hotspot,
    backgroundColor: MARK_COLORS.halo,
  },
  text: { fontSize: 11, lineHeight: LABEL_HEIGHT - 2, color: THEMES.light.colors.accent },
});
