import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import type { Session } from "@taptrail/protocol/sessions";
import { useState, type ReactNode } from "react";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";

const GAP = 2;
const OVERFLOW_LABEL_WIDTH = 32;

export type ScreenPath = Pick<Session, "path" | "pathLength">;

export function describeScreenPath(prototype: Prototype, { path, pathLength }: ScreenPath): string {
  const names = path.map((screenId) => findScreen(prototype, screenId)?.name);
  return [...names, ...(pathLength > path.length ? ["…"] : [])].join(" › ");
}

interface PathStripProps {
  prototype: Prototype;
  screenPath: ScreenPath;
  height: number;
}

/** As many of a path's screens as fit, and the count of the rest. It fills its parent's width. */
export function PathStrip({ prototype, screenPath, height }: PathStripProps): ReactNode {
  const { path, pathLength } = screenPath;
  const [availableWidth, setAvailableWidth] = useState(0);
  const width = Math.round((height * prototype.viewport.width) / prototype.viewport.height);
  const doesFit = pathLength === path.length && pathLength * (width + GAP) <= availableWidth;
  const fittingCount = Math.floor((availableWidth - OVERFLOW_LABEL_WIDTH) / (width + GAP));
  const shownIds = doesFit ? path : path.slice(0, Math.max(fittingCount, 0));
  return (
    <PlainView
      aria-hidden
      style={{ height, flexDirection: "row", alignItems: "center", gap: GAP, overflow: "hidden" }}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      {shownIds.map((screenId, index) => {
        const screen = findScreen(prototype, screenId);
        return (
          screen && <FramedThumbnail key={index} image={screen} width={width} height={height} />
        );
      })}
      {!doesFit && shownIds.length > 0 && (
        <Text size="caption" tone="muted" isTabular>{` +${pathLength - shownIds.length}`}</Text>
      )}
    </PlainView>
  );
}
