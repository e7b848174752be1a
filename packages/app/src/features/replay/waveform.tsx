import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import { isGoalArrival, isTaskStart, type Chapter } from "@taptrail/core/results/chapters";
import { resampleLevels } from "@taptrail/core/results/waveform";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import { useMemo, type ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { ThemeColors } from "@/ui/theme-colors";

export const WAVEFORM_HEIGHT = 44;
export const BAR_PITCH = 5;

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 24;
const MARKER_Y = WAVEFORM_HEIGHT - 3;

export interface Recording {
  events: SessionEvent[];
  levels: number[];
  durationMs: number;
  steps: TestStep[];
  chapters: Chapter[];
}

/** One SVG subpath per bar, and the paths of the markers. */
function layOutWaveform(
  { events, levels, durationMs, steps, chapters }: Recording,
  barCount: number,
) {
  const getX = (barIndex: number): number => (barIndex + 0.5) * BAR_PITCH;
  const drawBar = (barIndex: number, height: number): string =>
    `M${getX(barIndex)} ${(WAVEFORM_HEIGHT - height) / 2}v${height}`;
  const listBarIndexes = (isMarked: (event: SessionEvent) => boolean): number[] =>
    events
      .filter(isMarked)
      .map(({ t }) => Math.min(Math.floor((t / durationMs) * barCount), barCount - 1));
  const drawMarkers = (barIndexes: number[]): string =>
    barIndexes.map((barIndex) => `M${getX(barIndex)} ${MARKER_Y}v0.1`).join("");

  const barLevels = resampleLevels(levels, barCount);
  const peakLevel = Math.max(1, ...barLevels);
  return {
    // Levels are logarithmic, so the square keeps room noise flat.
    bars: barLevels.map((level, index) =>
      drawBar(index, 0.1 + MAX_BAR_HEIGHT * (level / peakLevel) ** 2),
    ),
    misses: listBarIndexes((event) => event.isMiss)
      .map((index) => drawBar(index, MAX_BAR_HEIGHT / 2))
      .join(""),
    boundaries: chapters
      .slice(1)
      .map(
        ({ t }) =>
          `M${Math.round((t / durationMs) * barCount) * BAR_PITCH} 2v${WAVEFORM_HEIGHT - 10}`,
      )
      .join(""),
    navigations: drawMarkers(
      listBarIndexes((event) => event.type === "navigate" && !isTaskStart(event)),
    ),
    goal: drawMarkers(listBarIndexes((event) => isGoalArrival(steps, event))),
  };
}

interface WaveformProps {
  recording: Recording;
  barCount: number;
  playedBarCount: number;
}

/** The voice's levels, with a red bar per missed tap, a dot per change of screen and a line per chapter. */
export function Waveform({ recording, barCount, playedBarCount }: WaveformProps): ReactNode {
  const { bars, misses, boundaries, navigations, goal } = useMemo(
    () => layOutWaveform(recording, barCount),
    [recording, barCount],
  );
  return (
    <ThemeColors>
      {(colors) => (
        <Svg
          width={barCount * BAR_PITCH}
          height={WAVEFORM_HEIGHT}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        >
          <Path d={bars.slice(0, playedBarCount).join("")} stroke={colors.accent} />
          <Path d={bars.slice(playedBarCount).join("")} stroke={colors.outline} />
          <Path d={boundaries} stroke={colors.fieldOutline} strokeWidth={1} />
          <Path d={misses} stroke={MARK_COLORS.unlinked} />
          <Path d={navigations} stroke={colors.muted} />
          <Path d={goal} stroke={colors.success} strokeWidth={2 * BAR_WIDTH} />
        </Svg>
      )}
    </ThemeColors>
  );
}
