import { flushStoredSessions } from "@taptrail/core/recording/outbox";
import { findInterruptedSession } from "@taptrail/core/recording/stored-sessions";
import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { useServices } from "@/data/services";
import { navigateToTest } from "./navigate-to-test";
import { createOutboxPorts } from "./outbox-ports";

/** At launch, reopens the session that the app stopped in, and delivers what others left queued. */
export function SessionRecovery(): null {
  const services = useServices();
  const [isLaunchedByTestLink] = useState(usePathname().startsWith("/t/"));
  useEffect(() => {
    const ports = createOutboxPorts(services);
    const session = findInterruptedSession(ports.storage);
    flushStoredSessions(ports, session?.id);
    if (session?.linkToken && !isLaunchedByTestLink)
      navigateToTest({ serverUrl: session.serverUrl, linkToken: session.linkToken });
  }, [services, isLaunchedByTestLink]);
  return null;
}
