import { buildRoutePath } from "@taptrail/client/transport/route-path";
import type { ReplayPlayer } from "@taptrail/core/results/replay-player";
import { getAudioRoute } from "@taptrail/protocol/routes/results";
import type { AudioTrack } from "@taptrail/protocol/sessions";
import { useEffect, useState } from "react";
import { useAccount } from "@/data/account";
import { openTrackPlayer } from "./open-track-player";

interface ReplayAudio {
  status: "loading" | "ready" | "failed";
  retry(): void;
}

/** Loads `tracks` into `player`. If they fail, the replay still runs without them. */
export function useReplayAudio(
  player: ReplayPlayer,
  sessionId: string,
  tracks: AudioTrack[],
): ReplayAudio {
  const { serverUrl, token } = useAccount();
  const [status, setStatus] = useState<ReplayAudio["status"]>("loading");
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const audioUrl = serverUrl + buildRoutePath(getAudioRoute, { id: sessionId });
    const headers = { Authorization: `Bearer ${token}` };
    const opening = tracks.map(async (track) => {
      const source = { uri: `${audioUrl}?key=${track.audioKey}`, headers };
      return [track, await openTrackPlayer(source, signal)] as const;
    });
    Promise.all(opening).then(
      (entries) => {
        if (signal.aborted) return;
        player.setAudio(new Map(entries));
        setStatus("ready");
      },
      () => signal.aborted || setStatus("failed"),
    );
    return () => {
      player.setAudio(new Map());
      controller.abort();
    };
  }, [player, sessionId, tracks, serverUrl, token, attemptCount]);

  return {
    status,
    retry() {
      setStatus("loading");
      setAttemptCount(attemptCount + 1);
    },
  };
}
