import { describeTarget, listUsages, type ScreenUsage } from "@taptrail/core/api-docs/pins";
import { formatCount } from "@taptrail/core/text/format";
import type { Endpoint } from "@taptrail/protocol/entities/endpoint";
import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePermission, useProjectView } from "@/data/page-scope";
import { paths } from "@/data/paths";
import { useThumbnailRatio } from "@/features/screen-picker/use-thumbnail-ratio";
import { LabeledGroup } from "@/ui/card";
import { Button } from "@/ui/controls/button";
import { Touchable } from "@/ui/controls/touchable";
import { useIsCompact } from "@/ui/density";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { RADIUS } from "@/ui/theme/tokens";
import { MarkedThumbnail } from "./marked-thumbnail";
import { TargetPicker } from "./target-picker";

/** One row, so that the docs below stay in view. */
const INITIAL_TILE_COUNTS = { compact: 2, wide: 4 };
const TILE_PAGE_SIZE = 24;
const TILE_SIZE = 156;

function UsageTile({ usage: { screen, targets } }: { usage: ScreenUsage }): ReactNode {
  const view = useProjectView();
  const height = Math.floor(TILE_SIZE * Math.min(useThumbnailRatio(), 1));
  const hotspots = targets.flatMap(({ hotspot }) => hotspot ?? []);
  const caption = targets.map((target) => describeTarget(view, target)).join(", ");
  return (
    <Touchable
      label={screen.name}
      accessibilityHint={caption}
      feedback="fade"
      onPress={() => router.push(paths.editor(screen.projectId, screen.id, hotspots[0]?.id))}
      style={styles.tile}
    >
      <MarkedThumbnail screen={screen} hotspots={hotspots} width={TILE_SIZE} height={height} />
      <View style={styles.caption}>
        <Text size="label" numberOfLines={1}>
          {screen.name}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

/** The screens that `endpoint` is pinned to, with its hotspots marked. */
export function UsedOn({ endpoint }: { endpoint: Endpoint }): ReactNode {
  const view = useProjectView();
  const canPin = usePermission("content.write") && view.screens.length > 0;
  const usages = useMemo(() => listUsages(view, endpoint.id), [view, endpoint.id]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [tileCount, setTileCount] = useState(
    INITIAL_TILE_COUNTS[useIsCompact() ? "compact" : "wide"],
  );
  const hiddenCount = usages.length - tileCount;
  return (
    <LabeledGroup
      title="Used on"
      action={
        canPin && (
          <Button
            variant="ghost"
            tone="accent"
            icon={Pin}
            label={usages.length > 0 ? "Edit pins" : "Pin to a screen"}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      {usages.length === 0 ? (
        <Text size="label" tone="muted">
          Not pinned to a screen yet.
        </Text>
      ) : (
        <View role="group" aria-label="Used on" style={styles.tiles}>
          {usages.slice(0, tileCount).map((usage) => (
            <UsageTile key={usage.screen.id} usage={usage} />
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Row>
          <Button
            label={`Show ${formatCount(Math.min(hiddenCount, TILE_PAGE_SIZE), "more screen")}`}
            onPress={() => setTileCount(tileCount + TILE_PAGE_SIZE)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <TargetPicker endpoint={endpoint} usages={usages} onClose={() => setIsPickerOpen(false)} />
      )}
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  tile: { gap: 6, borderRadius: RADIUS.control },
  caption: { width: TILE_SIZE },
});
