import type { Size } from "@taptrail/core/geometry/rect";
import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import type { Session } from "@taptrail/protocol/sessions";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { FramedThumbnail } from "@/features/screen-picker/framed-thumbnail";
import { PlainView } from "@/ui/plain-view";
import { Text } from "@/ui/text";

const THUMBNAIL_LONGER_SIDES = { small: 88, medium: 136, large: 184 };

type ScreenPath = Pick<Session, "path" | "pathLength">;

export function describeScreenPath(prototype: Prototype, { path, pathLength }: ScreenPath): string {
  const names = path.map((screenId) => findScreen(prototype, screenId)?.name);
  return [...names, ...(pathLength > path.length ? ["…"] : [])].join(" › ");
}

export function getPathThumbnailSize(
  { viewport }: Prototype,
  size: keyof typeof THUMBNAIL_LONGER_SIDES,
): Size {
  const scale = THUMBNAIL_LONGER_SIDES[size] / Math.max(viewport.width, viewport.height);
  return { width: Math.round(viewport.width * scale), height: Math.floor(viewport.height * scale) };
}

interface PathStripProps {
  prototype: Prototype;
  screenPath: ScreenPath;
}

/** A path's screens with their names, in a row that scrolls. */
export function PathStrip({ prototype, screenPath }: PathStripProps): ReactNode {
  const { path, pathLength } = screenPath;
  const size = getPathThumbnailSize(prototype, "medium");
  const screens = path.flatMap((screenId) => findScreen(prototype, screenId) ?? []);
  return (
    <ScrollView
      horizontal
      role="group"
      tabIndex={0}
      aria-label={describeScreenPath(prototype, screenPath)}
      contentContainerStyle={{
        alignItems: "center",
        gap: 8,
        paddingHorizontal: 16,
        paddingBottom: 12,
      }}
    >
      {screens.map((screen, index) => (
        <PlainView key={index} style={{ width: size.width, gap: 4 }}>
          <FramedThumbnail image={screen} {...size} />
          <Text size="caption" tone="muted" numberOfLines={1}>
            {screen.name}
          </Text>
        </PlainView>
      ))}
      {pathLength > path.length && (
        <Text size="caption" tone="muted">{`${pathLength - path.length} more`}</Text>
      )}
    </ScrollView>
  );
}
