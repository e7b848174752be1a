import type { Size } from "@taptrail/core/geometry/rect";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { ComparedScreenProps } from "./comparison";
import { getPictureSize, PictureFrame, type PictureLayout } from "./picture-frame";

const SIDES = ["before", "after"] as const;

export type Side = (typeof SIDES)[number];

export interface SideBySideProps extends ComparedScreenProps, PictureLayout {
  gap: number;
}

export function SideBySide({
  comparison,
  screen,
  gap,
  renderMarks,
  ...layout
}: SideBySideProps & { renderMarks(side: Side, picture: Size): ReactNode }): ReactNode {
  const { width } = layout;
  const viewportRatio = useThumbnailRatio();

  function renderPicture(side: Side): ReactNode {
    const row = screen[side];
    if (!row) {
      return (
        <PlainView style={{ height: width * viewportRatio }}>
          <View style={styles.missing}>
            <Text size="label" tone="muted" isCentered>
              {side === "after" && comparison.isCurrent ? "Removed since" : "Not in this version"}
            </Text>
          </View>
        </PlainView>
      );
    }
    return (
      <View>
        <PictureFrame {...layout} screen={row} title={comparison[side].title} />
        {renderMarks(side, getPictureSize(row, width))}
      </View>
    );
  }

  return (
    <PlainView style={{ flexDirection: "row", gap }}>
      {SIDES.map((side) => (
        <PlainView key={side} style={{ width, gap: 6 }}>
          <Text size="caption" tone="muted" numberOfLines={1}>
            {comparison[side].title}
          </Text>
          {renderPicture(side)}
        </PlainView>
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  missing: {
    flex: 1,
    justifyContent: "center",
    padding: 12,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.dialog,
    borderColor: theme.colors.fieldOutline,
  },
}));
