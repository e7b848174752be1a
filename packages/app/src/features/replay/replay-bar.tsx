import { formatClock } from "@taptrail/core/results/describe";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useCommands } from "@/layout/command-registry";
import type { Command } from "@/ui/command";
import { Button, IconButton } from "@/ui/controls/button";
import { useIsCompact } from "@/ui/density";
import { Spinner } from "@/ui/icon";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { skipReplay, Timeline } from "./timeline";
import { useReplayState } from "./use-replay-player";
import type { Recording } from "./waveform";

const SPEEDS = [1, 1.25, 1.5, 2];

interface ReplayBarProps {
  player: ReplayPlayer;
  recording: Recording;
  isLoading: boolean;
}

export function ReplayBar({ player, recording, isLoading }: ReplayBarProps): ReactNode {
  const isCompact = useIsCompact();
  const isPlaying = useReplayState(player, (state) => state.isPlaying);
  const speed = useReplayState(player, (state) => state.speed);
  const clock = useReplayState(player, (state) => formatClock(state.t));
  const toggle = {
    id: "toggle-replay",
    label: isPlaying ? "Pause" : "Play replay",
    icon: isPlaying ? Pause : Play,
    shortcuts: ["space"],
    isDisabled: isLoading,
    run: () => player.setPlaying(!isPlaying),
  } satisfies Command;
  useCommands("Replay", [
    toggle,
    {
      id: "skip-back",
      label: "Back 5 seconds",
      shortcuts: ["arrowleft"],
      run: () => skipReplay(player, -1),
    },
    {
      id: "skip-forward",
      label: "Forward 5 seconds",
      shortcuts: ["arrowright"],
      run: () => skipReplay(player, 1),
    },
  ]);

  const timeline = <Timeline player={player} recording={recording} />;
  return (
    <Column gap={4}>
      {isCompact && timeline}
      <Row gap={12}>
        <IconButton
          variant="primary"
          icon={toggle.icon}
          label={toggle.label}
          disabled={isLoading}
          onPress={toggle.run}
        />
        {isLoading ? <Spinner /> : <Text isTabular>{clock}</Text>}
        <Column fill>{!isCompact && timeline}</Column>
        <Text tone="muted" isTabular>
          {formatClock(recording.durationMs)}
        </Text>
        <Button
          label={`${speed}x`}
          aria-label={`Speed: ${speed}x`}
          style={{ minWidth: 68 }}
          onPress={() => player.setSpeed(SPEEDS.find((candidate) => candidate > speed) ?? 1)}
        />
      </Row>
    </Column>
  );
}
