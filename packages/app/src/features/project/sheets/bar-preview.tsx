import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Bar } from "@taptrail/core/editor/bars";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenPicture } from "@/features/images/screen-picture";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";

const WIDTH = 156;
const HEIGHT = 80;
const BAR_TINT = `${MARK_COLORS.hotspot}33`;

interface BarPreviewProps {
  screen: Screen;
  bar: Bar;
  heightPx: number;
}

/** The top or the bottom of `screen`, with the fixed bar tinted. */
export function BarPreview({ screen, bar, heightPx }: BarPreviewProps): ReactNode {
  const scale = WIDTH / screen.width;
  const visibleFraction = Math.min(HEIGHT / (screen.height * scale), 1);
  const isHeader = bar === "headerPx";
  const edge = isHeader ? { top: 0 } : { bottom: 0 };
  return (
    <View aria-hidden style={styles.frame}>
      <PlainView style={{ position: "absolute", ...edge }}>
        <ScreenPicture
          image={screen}
          width={WIDTH}
          visibleRange={{ y: isHeader ? 0 : 1 - visibleFraction, h: visibleFraction }}
        />
      </PlainView>
      {heightPx > 0 && (
        <PlainView
          style={{
            position: "absolute",
            ...edge,
            ...(isHeader ? { borderBottomWidth: 2 } : { borderTopWidth: 2 }),
            width: WIDTH,
            height: heightPx * scale,
            borderColor: MARK_COLORS.hotspot,
            backgroundColor: BAR_TINT,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: WIDTH + 2,
    height: HEIGHT + 2,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.field,
  },
}));
