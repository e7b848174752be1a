import { getHeatColor, getMaxCount } from "@taptrail/core/results/heat-pixels";
import { formatCount } from "@taptrail/core/text/format";
import type { Heatmap } from "@taptrail/protocol/results";
import { useId, type ReactNode } from "react";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { PlainView } from "@/ui/plain-view";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { DOT_KINDS } from "./heat-marks";

const RAMP_SIZE = { width: 56, height: 6 };
const STOP_OFFSETS = Array.from({ length: 11 }, (_, index) => index / 10);

function Caption({ children }: { children: string }): ReactNode {
  return (
    <Text size="caption" tone="muted" isTabular>
      {children}
    </Text>
  );
}

/** The colours from one tap in a cell up to `maxCount`. */
function Ramp({ maxCount }: { maxCount: number }): ReactNode {
  const gradientId = useId();
  const getColor = (offset: number): string =>
    `rgb(${getHeatColor((1 + offset * (maxCount - 1)) / maxCount).join()})`;
  return (
    <Svg {...RAMP_SIZE}>
      <Defs>
        <LinearGradient id={gradientId}>
          {STOP_OFFSETS.map((offset) => (
            <Stop key={offset} offset={offset} stopColor={getColor(offset)} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...RAMP_SIZE} rx={RAMP_SIZE.height / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function HeatmapLegend({
  heatmap,
  showsDots,
}: {
  heatmap: Heatmap;
  showsDots: boolean;
}): ReactNode {
  const { cells, dots } = heatmap;
  const maxCount = getMaxCount(cells);
  const tapCount = cells.reduce((sum, cell) => sum + cell.count, 0);
  if (tapCount === 0) return <Caption>No taps to show</Caption>;
  if (!showsDots) {
    return (
      <Row>
        <Caption>1 tap</Caption>
        <Ramp maxCount={maxCount} />
        {maxCount > 1 && <Caption>{formatCount(maxCount, "tap")}</Caption>}
      </Row>
    );
  }
  return (
    <Row gap={12}>
      {DOT_KINDS.map(({ label, color }) => (
        <Row key={label} gap={4}>
          <PlainView style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: color }} />
          <Caption>{label}</Caption>
        </Row>
      ))}
      {dots.length < tapCount && <Caption>{`${dots.length} of ${tapCount} shown`}</Caption>}
    </Row>
  );
}
