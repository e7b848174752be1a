import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { formatCount } from "@taptrail/core/text/format";
import type { ScreenComparison } from "@taptrail/core/versions/compare";
import { describeFollowing } from "@taptrail/core/versions/describe";
import { countHotspotChanges } from "@taptrail/core/versions/hotspot-changes";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { Touchable } from "@/ui/controls/touchable";
import { Pill, type PillTone } from "@/ui/pill";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import type { ComparedScreenProps, Comparison } from "./comparison";

const THUMBNAIL_LONGER_SIDE = { horizontal: 52, vertical: 112 };

/** A status with a `tone` is drawn as a pill. */
function getScreenStatus({ comparison, screen }: ComparedScreenProps): {
  label: string;
  tone?: PillTone;
} {
  const notFoundCount = countHotspotChanges([screen], "not-found");
  const followedCount = countHotspotChanges([screen], "followed");
  if (screen.status === "removed") return { label: "Removed", tone: "danger" };
  if (comparison.isCurrent && screen.row.isAnalyzing) return { label: "Following…" };
  if (notFoundCount > 0) return { label: `${notFoundCount} to check`, tone: "warning" };
  if (screen.status === "added") return { label: "New", tone: "success" };
  if (followedCount > 0) return { label: `${followedCount} moved` };
  return { label: screen.changedFields.includes("image") ? "New image" : "Edited" };
}

interface ChangedScreensProps extends ComparedScreenProps {
  direction: "horizontal" | "vertical";
  onSelect(screenId: string): void;
}

function ScreenItem(props: ChangedScreensProps & { isSelected: boolean }): ReactNode {
  const { screen, direction, isSelected, onSelect } = props;
  const { label, tone } = getScreenStatus(props);
  const ratio = useThumbnailRatio();
  const width = Math.round(THUMBNAIL_LONGER_SIDE[direction] / Math.max(ratio, 1));
  return (
    <Touchable
      label={`${screen.row.name}, ${label}`}
      aria-current={isSelected}
      onPress={() => onSelect(screen.row.id)}
      style={[
        styles.item,
        direction === "horizontal" && styles.chip,
        isSelected && styles.selected,
      ]}
    >
      <FramedThumbnail image={screen.row} width={width} height={Math.floor(width * ratio)} />
      <Column gap={2} style={styles.labels}>
        <Text size="label" numberOfLines={direction === "horizontal" ? 1 : 2}>
          {screen.row.name}
        </Text>
        {tone ? (
          <Pill label={label} tone={tone} />
        ) : (
          <Text size="caption" tone="muted">
            {label}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** `screen` is the selected one. */
export function ChangedScreens(props: ChangedScreensProps): ReactNode {
  const { comparison, screen, direction } = props;
  const listRef = useRef<FlashListRef<ScreenComparison>>(null);
  const selectedIndex = comparison.screens.indexOf(screen);
  const revealSelection = (): void =>
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  useEffect(revealSelection, [selectedIndex]);
  return (
    <FlashList
      ref={listRef}
      horizontal={direction === "horizontal"}
      showsHorizontalScrollIndicator={false}
      data={comparison.screens}
      keyExtractor={({ row }) => row.id}
      renderItem={({ item }) => (
        <ScreenItem {...props} screen={item} isSelected={item === screen} />
      )}
      contentContainerStyle={{ paddingHorizontal: direction === "horizontal" ? 16 : 8 }}
      maintainVisibleContentPosition={{ disabled: true }}
      onLoad={revealSelection}
    />
  );
}

export function ChangeSummary({ comparison }: { comparison: Comparison }): ReactNode {
  const { screens, isCurrent } = comparison;
  const isAnalyzing = screens.some(({ after }) => after?.isAnalyzing);
  const note = isAnalyzing ? "Finding the buttons in the new images…" : describeFollowing(screens);
  return (
    <Column role="status" gap={2} style={styles.summary}>
      <Text size="title" font="medium">
        {formatCount(screens.length, "screen")} changed
      </Text>
      {isCurrent && note ? (
        <Text size="label" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { paddingHorizontal: 16, paddingVertical: 12 },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 8,
    borderRadius: RADIUS.card,
    _web: { outlineOffset: -2 },
  },
  chip: { maxWidth: 200, gap: 8, paddingVertical: 6, paddingRight: 12 },
  selected: { backgroundColor: theme.colors.selected },
  labels: { flexShrink: 1 },
}));
