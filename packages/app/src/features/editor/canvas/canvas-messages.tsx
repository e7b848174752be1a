import { formatCount } from "@taptrail/core/text/format";
import type { Screen } from "@taptrail/protocol/entities/screen";
import ListChecks from "lucide-react-native/icons/list-checks";
import Scaling from "lucide-react-native/icons/scaling";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { HAS_COARSE_POINTER } from "@/platform/pointer";
import { Button } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Notice } from "@/ui/states";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { useEditor } from "../state/editor-context";
import { useEditorEdits } from "../state/use-editor-edits";
import { useScreenSuggestions } from "../suggestions/use-screen-suggestions";

const HINT_HEIGHT = 22;

const TOOL_HINTS = {
  draw: `Drag to draw a hotspot, or ${HAS_COARSE_POINTER ? "tap" : "click"} a button to fit one`,
  pan: "Drag to scroll, or tap a button to fit a hotspot",
  select: "Tap hotspots, or drag across them",
};

const SUGGESTION_HINT = `${HAS_COARSE_POINTER ? "Tap" : "Click"} a dashed box to add its link`;

function describeFollowing({ placeholder }: Screen): string {
  return placeholder === null
    ? "Hotspots will follow their buttons after the upload"
    : "Finding the buttons in the new image…";
}

/** A line at the foot of the canvas that says what the pointer does. */
export function ToolHint(): ReactNode {
  const { screen, hotspots, selection, store, camera } = useEditor();
  const tool = useStore(store, (state) => state.tool);
  const coversPicture = useStore(
    camera.store,
    ({ view }) => view.frame.top + view.frame.height > view.layout.canvas.height - HINT_HEIGHT,
  );
  const isInspectorOpen = useStore(store, (state) => state.isInspectorOpen);
  const isCovered = useIsCompact() && isInspectorOpen;
  const hasSuggestions = useScreenSuggestions().length > 0;
  const hint = hasSuggestions && tool !== "select" ? SUGGESTION_HINT : TOOL_HINTS[tool];
  const isUnneeded = selection.length > 0 || (coversPicture && hotspots.length > 0);
  const isFollowing = screen.isAnalyzing && hotspots.length > 0;
  if (isCovered || (tool === "draw" && isUnneeded && !isFollowing)) return null;
  return (
    <View pointerEvents="none" style={styles.hintContainer}>
      <View style={styles.hint}>
        <Text size="caption" tone="muted" isCentered>
          {isFollowing ? describeFollowing(screen) : hint}
        </Text>
      </View>
    </View>
  );
}

function NeedsCheckBanner(): ReactNode {
  const { hotspots, selection, store } = useEditor();
  const flaggedHotspots = hotspots.filter((hotspot) => hotspot.needsCheck);
  const selectedIndex = flaggedHotspots.findIndex(({ id }) => id === selection[0]?.id);
  const nextHotspot = flaggedHotspots[selectedIndex + 1] ?? flaggedHotspots[0];
  if (!nextHotspot) return null;
  const count = flaggedHotspots.length;
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        icon={SearchX}
        message={`${formatCount(count, "hotspot")} to check`}
        action={
          <Button
            variant="ghost"
            label={selectedIndex >= 0 && count > 1 ? "Show next" : "Show"}
            disabled={selectedIndex >= 0 && count === 1}
            onPress={() => store.selectHotspots([nextHotspot.id])}
          />
        }
      />
    </View>
  );
}

/** A notice above the canvas, for a mode or a state that waits for the user. */
export function CanvasBanner(): ReactNode {
  const { screen, selection, store } = useEditor();
  const { updateScreen } = useEditorEdits();
  const isSelecting = useStore(store, (state) => state.tool === "select");
  if (!isSelecting && !screen.isResized) return <NeedsCheckBanner />;
  return (
    <View style={styles.banner}>
      {isSelecting ? (
        <Notice
          tone="accent"
          icon={ListChecks}
          message={`${formatCount(selection.length, "hotspot")} selected`}
          action={
            <Button
              variant="ghost"
              label="Continue"
              onPress={() => store.setState({ tool: "draw" })}
            />
          }
        />
      ) : (
        <Notice
          tone="warning"
          icon={Scaling}
          message="The image changed size. Check its hotspots."
          action={
            <Button
              variant="ghost"
              label="Done"
              aria-label="Done checking"
              onPress={() => updateScreen({ isResized: false })}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hintContainer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: HINT_HEIGHT,
    alignItems: "center",
  },
  hint: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: RADIUS.dialog,
    backgroundColor: theme.colors.canvas,
  },
  banner: { padding: 8, paddingBottom: 0, backgroundColor: theme.colors.canvas },
}));
