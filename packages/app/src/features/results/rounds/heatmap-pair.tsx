import { findScreen } from "@taptrail/core/play/prototype";
import { useState, type ReactNode } from "react";
import { CardBody } from "@/ui/card";
import { PlainView } from "@/ui/plain-view";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { HeatmapCaption } from "../heatmap/heatmap-caption";
import { HeatmapPicture } from "../heatmap/heatmap-picture";
import { ScreenSelect } from "../heatmap/screen-select";
import { useHeatmap } from "../results-queries";
import type { TaskStudy } from "../study";

const GAP = 16;
const BORDER_WIDTH = 1;
const MAX_FRAME_HEIGHT = 560;

interface RoundHeatmapProps {
  study: TaskStudy;
  screenId: string;
  maxWidth: number;
}

function RoundHeatmap({ study, screenId, maxWidth }: RoundHeatmapProps): ReactNode {
  const query = useHeatmap(study, screenId, "all");
  const { viewport } = study.prototype;
  const screen = findScreen(study.prototype, screenId);
  const scale = Math.min(maxWidth / viewport.width, MAX_FRAME_HEIGHT / viewport.height);
  const frame = { width: viewport.width * scale, height: viewport.height * scale };
  return (
    <Column fill>
      <Text size="caption" font="medium">{`Round ${study.test.round}`}</Text>
      {screen ? (
        <>
          <PlainView
            style={{
              width: frame.width + 2 * BORDER_WIDTH,
              height: Math.ceil(frame.height) + 2 * BORDER_WIDTH,
            }}
          >
            <HeatmapPicture
              key={screen.id}
              screen={screen}
              heatmap={query.data}
              showsDots={false}
              frame={frame}
            />
          </PlainView>
          <HeatmapCaption study={study} screenId={screenId} query={query} showsDots={false} />
        </>
      ) : (
        <Text size="small" tone="muted">
          This screen wasn't in this round.
        </Text>
      )}
    </Column>
  );
}

/** One screen's heatmap in two rounds, each on the image that its testers saw. */
export function HeatmapPair({
  study,
  baseline,
}: {
  study: TaskStudy;
  baseline: TaskStudy;
}): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [screenId, setScreenId] = useState(
    baseline.results.screens.find((result) => findScreen(study.prototype, result.screenId))
      ?.screenId ?? study.task.startScreenId,
  );
  const screen = findScreen(study.prototype, screenId);
  if (!screen) return null;
  const maxWidth = Math.floor((availableWidth - GAP) / 2) - 2 * BORDER_WIDTH;
  return (
    <CardBody>
      <Row>
        <ScreenSelect study={study} screen={screen} onChange={setScreenId} />
      </Row>
      <PlainView
        style={{ flexDirection: "row", gap: GAP }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setAvailableWidth(layout.width)
        }
      >
        {maxWidth > 0 &&
          [baseline, study].map((round) => (
            <RoundHeatmap
              key={round.test.id}
              study={round}
              screenId={screen.id}
              maxWidth={maxWidth}
            />
          ))}
      </PlainView>
    </CardBody>
  );
}
