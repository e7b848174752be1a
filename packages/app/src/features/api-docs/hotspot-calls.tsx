import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ReactNode } from "react";
import { usePermission } from "@/data/page-scope";
import { Text } from "@/ui/text";
import { TargetCalls } from "./pins/target-calls";

/** The "Calls" group of the hotspot inspector. */
export function HotspotCalls({ hotspot }: { hotspot: Hotspot }): ReactNode {
  if (!usePermission("api-panel.read")) return null;
  return (
    <TargetCalls
      target={{ screenId: hotspot.screenId, hotspot }}
      pinLabel="Pin endpoints to this hotspot"
      heading={
        <Text role="heading" aria-level={2} size="small" tone="muted" font="medium">
          Calls
        </Text>
      }
    />
  );
}
