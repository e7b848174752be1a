import { flushStoredSessions } from "@taptrail/core/recording/outbox";
import { useEffect } from "react";
import type { Services } from "@/data/services";
import { createOutboxPorts } from "./outbox-ports";

/** Delivers the events and recordings that a tester left queued when the app last closed. */
export function useStoredSessionFlush(services: Services): void {
  useEffect(() => flushStoredSessions(createOutboxPorts(services)), [services]);
}
