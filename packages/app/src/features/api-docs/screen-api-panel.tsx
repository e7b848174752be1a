import { describeTarget, listCalls, listScreenTargets } from "@taptrail/core/api-docs/pins";
import type { ReactNode } from "react";
import { usePermission, useProjectView } from "@/data/page-scope";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { MarkedThumbnail } from "./pins/marked-thumbnail";
import { TargetCalls } from "./pins/target-calls";

/** The endpoints pinned to a screen and to each of its hotspots. The caller pads and scrolls it. */
export function ScreenApiPanel({ screenId }: { screenId: string }): ReactNode {
  const view = useProjectView();
  const screen = view.screensById.get(screenId);
  if (!usePermission("api-panel.read") || !screen) return null;
  const targets = listScreenTargets(view, screenId);
  const hasCalls = targets.some((target) => listCalls(view, target).length > 0);
  return (
    <Column gap={16}>
      {!hasCalls && (
        <Text size="label" tone="muted">
          Pin the endpoints that this screen calls, so that developers see them in Play.
        </Text>
      )}
      {targets.map((target) => (
        <TargetCalls
          key={target.hotspot?.id ?? screenId}
          target={target}
          pinLabel={`Pin endpoints: ${describeTarget(view, target)}`}
          heading={
            <Row gap={12}>
              <MarkedThumbnail
                screen={screen}
                hotspots={target.hotspot ? [target.hotspot] : []}
                width={72}
                height={40}
              />
              <Text size="label" numberOfLines={2}>
                {describeTarget(view, target)}
              </Text>
            </Row>
          }
        />
      ))}
    </Column>
  );
}
