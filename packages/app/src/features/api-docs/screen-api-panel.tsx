import { getHotspotTargetName } from "@taptrail/core/api-docs/call-log";
import { listScreenTargets } from "@taptrail/core/api-docs/pins";
import type { ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { TargetCalls } from "./pins/target-calls";

/** The endpoints pinned to a screen and to each of its hotspots. The caller pads and scrolls it. */
export function ScreenApiPanel({ screenId }: { screenId: string }): ReactNode {
  const view = useProject();
  if (!usePermission("api-panel.read")) return null;
  return (
    <Column gap={16}>
      {listScreenTargets(view, screenId).map((target) => {
        const name = target.hotspot
          ? `Hotspot: ${getHotspotTargetName(view, target.hotspot)}`
          : "This screen";
        return (
          <TargetCalls
            key={target.hotspot?.id ?? screenId}
            target={target}
            pinLabel={`Pin endpoints: ${name}`}
            heading={
              <Text size="label" numberOfLines={1}>
                {name}
              </Text>
            }
          />
        );
      })}
    </Column>
  );
}
