import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Point } from "@taptrail/core/geometry/rect";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SuggestedBox } from "@/features/suggestions/suggested-box";
import { Text } from "@/ui/text";
import { THEMES } from "@/ui/theme/tokens";
import { Pinned } from "../canvas/pinned-layer";
import { useScreenSuggestions } from "./use-screen-suggestions";

export function SuggestionBoxes(): ReactNode {
  return useScreenSuggestions().map(({ id, link }) => <SuggestedBox key={id} rect={link} />);
}

interface SuggestionLabelProps {
  /** The top left corner of the suggestion's box. */
  point: Point;
  text: string;
  slotStyle: ViewStyle;
}

export function SuggestionLabel({ point, text, slotStyle }: SuggestionLabelProps): ReactNode {
  return (
    <Pinned point={point} style={slotStyle}>
      <View aria-hidden style={styles.label}>
        <Text font="medium" numberOfLines={1} allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      </View>
    </Pinned>
  );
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
  text: { fontSize: 11, lineHeight: 16, color: THEMES.light.colors.accent },
});
