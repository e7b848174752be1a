import { formatCount, formatSeconds } from "@taptrail/core/text/format";
import Flag from "lucide-react-native/icons/flag";
import SearchX from "lucide-react-native/icons/search-x";
import Timer from "lucide-react-native/icons/timer";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { Pill } from "@/ui/pill";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";

export interface ScreenSummary {
  isStart: boolean;
  hotspotCount: number;
  unlinkedCount: number;
  needsCheckCount: number;
}

/** The line below a card's name: whatever matters most about the screen. */
export function ScreenStatus({
  isStart,
  hotspotCount,
  unlinkedCount,
  needsCheckCount,
  timerMs,
}: ScreenSummary & { timerMs: number | null }): ReactNode {
  if (isStart) {
    return (
      <Row gap={4}>
        <Pill tone="accent" icon={Flag} label="Start" />
        {unlinkedCount > 0 && (
          <Row accessible role="img" aria-label={`${unlinkedCount} unlinked`}>
            <Pill tone="danger" icon={Unlink} label={String(unlinkedCount)} />
          </Row>
        )}
        {unlinkedCount === 0 && needsCheckCount > 0 && (
          <Row accessible role="img" aria-label={`${needsCheckCount} to check`}>
            <Pill tone="warning" icon={SearchX} label={String(needsCheckCount)} />
          </Row>
        )}
      </Row>
    );
  }
  if (unlinkedCount > 0) return <Pill tone="danger" label={`${unlinkedCount} unlinked`} />;
  if (needsCheckCount > 0) return <Pill tone="warning" label={`${needsCheckCount} to check`} />;
  if (timerMs !== null) return <Pill icon={Timer} label={formatSeconds(timerMs)} />;
  return (
    <Text size="caption" tone="muted" numberOfLines={1}>
      {hotspotCount === 0 ? "No hotspots" : formatCount(hotspotCount, "hotspot")}
    </Text>
  );
}
