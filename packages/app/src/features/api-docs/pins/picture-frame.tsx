import type { Size } from "@taptrail/core/geometry/rect";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "@/ui/plain-view";
import { RADIUS } from "@/ui/theme/tokens";

/** A bordered box that clips its children to `width` by `height`. */
export function PictureFrame({ width, height, children, ...props }: Size & ViewProps): ReactNode {
  return (
    <View {...props} style={styles.frame}>
      <PlainView style={{ width, height }}>{children}</PlainView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignSelf: "flex-start",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.field,
  },
}));
