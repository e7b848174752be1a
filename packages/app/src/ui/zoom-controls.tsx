import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { Command } from "./command";
import { IconButton } from "./controls/button";
import { Row } from "./stack";
import { Text } from "./text";
import { RADIUS } from "./theme/tokens";

const ZOOM_STEP = 1.25;

interface ZoomActions {
  zoomBy(factor: number): void;
  zoomToFit(): void;
}

export function listZoomCommands({ zoomBy, zoomToFit }: ZoomActions): Command[] {
  return [
    {
      id: "zoom-in",
      label: "Zoom in",
      icon: Plus,
      shortcuts: ["+", "="],
      run: () => zoomBy(ZOOM_STEP),
    },
    {
      id: "zoom-out",
      label: "Zoom out",
      icon: Minus,
      shortcuts: ["-"],
      run: () => zoomBy(1 / ZOOM_STEP),
    },
    {
      id: "zoom-to-fit",
      label: "Zoom to fit",
      icon: Maximize,
      shortcuts: ["0", "shift+1"],
      run: zoomToFit,
    },
  ];
}

export function ZoomControls({
  zoom,
  zoomBy,
  zoomToFit,
}: ZoomActions & { zoom: number }): ReactNode {
  return (
    <Row gap={0} style={styles.toolbar}>
      <IconButton icon={Minus} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
      <Text size="label" isTabular isCentered style={styles.percentage}>
        {`${Math.max(Math.round(zoom * 100), 1)}%`}
      </Text>
      <IconButton icon={Plus} label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
      <IconButton icon={Maximize} label="Zoom to fit" onPress={zoomToFit} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    padding: 2,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.card,
  },
  percentage: { minWidth: 44 },
}));
