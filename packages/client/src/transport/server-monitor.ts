import { ApiError, isUnauthorized } from "@taptrail/protocol/errors";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { isAbsentSchema, type Route } from "@taptrail/protocol/route";
import { getHealthRoute } from "@taptrail/protocol/routes/health";
import { SOCKET_PATH } from "@taptrail/protocol/socket-events";
import {
  describeProtocolMismatch,
  UnreachableError,
  UnreadableReplyError,
  type Backend,
} from "./backend";
import type { Connectivity } from "./connectivity";

const SLOW_RESPONSE_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

interface MonitorListener {
  onUnauthorized(): void;
  /** Called when a probe finds the server reachable again, after `failedProbeCount` that did not. */
  onRecovered(failedProbeCount: number): void;
}

interface ServerMonitor {
  backend: Backend;
  reportHeartbeat(serverProtocol: number): void;
  reportUnreadableEvent(): void;
  close(): void;
}

/** An older server answers such a request with success, and drops the fields that it does not know. */
function writesFields(route: Route): boolean {
  return route.method !== "DELETE" && !route.requestType && !isAbsentSchema(route.body);
}

/** Keeps `connectivity` current from the outcome of every call, and probes an unreachable server. */
export function monitorServer(
  backend: Backend,
  connectivity: Connectivity,
  listener: MonitorListener,
): ServerMonitor {
  const unreadableSources = new Set<string>();
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let failedProbeCount = 0;

  function setReachable(isServerReachable: boolean): void {
    connectivity.setState({ isServerReachable });
  }

  function reportReply(source: string, isReadable: boolean): void {
    if (isReadable) unreadableSources.delete(source);
    else unreadableSources.add(source);
    connectivity.setState({
      isServerReachable: true,
      hasUnreadableReply: unreadableSources.size > 0,
    });
  }

  function reportFailure(source: string, error: unknown): void {
    if (error instanceof UnreachableError) setReachable(false);
    if (error instanceof ApiError) setReachable(true);
    if (isUnauthorized(error)) listener.onUnauthorized();
    if (error instanceof UnreadableReplyError) {
      connectivity.setState({ serverProtocol: error.serverProtocol });
      reportReply(source, false);
    }
  }

  const callRoute: Backend["call"] = async (route, input, options) => {
    const source = `${route.method} ${route.path}`;
    const slowTimer = options?.timeoutMs
      ? undefined
      : setTimeout(() => setReachable(false), SLOW_RESPONSE_MS);
    try {
      const response = await backend.call(route, input, options);
      reportReply(source, true);
      return response;
    } catch (error) {
      reportFailure(source, error);
      throw error;
    } finally {
      clearTimeout(slowTimer);
    }
  };

  async function fetchServerProtocol(timeoutMs?: number): Promise<number> {
    const { protocol } = await callRoute(getHealthRoute, {}, { timeoutMs });
    connectivity.setState({ serverProtocol: protocol });
    return protocol;
  }

  async function requireCurrentServer(): Promise<void> {
    if ((connectivity.getState().serverProtocol ?? 0) >= PROTOCOL_NUMBER) return;
    const serverProtocol = await fetchServerProtocol();
    if (serverProtocol < PROTOCOL_NUMBER)
      throw new ApiError("unavailable", describeProtocolMismatch(serverProtocol));
  }

  function reportRecovery(): void {
    clearInterval(probeTimer);
    probeTimer = undefined;
    listener.onRecovered(failedProbeCount);
  }

  function probeServer(): void {
    if (!connectivity.getState().isDeviceOnline) return;
    fetchServerProtocol(SLOW_RESPONSE_MS).then(reportRecovery, () => (failedProbeCount += 1));
  }

  // Only a probe ends the probing: another call's success does not repeat the calls that failed.
  const stopProbeScheduling = connectivity.subscribe(({ isServerReachable }) => {
    if (isServerReachable || probeTimer !== undefined) return;
    failedProbeCount = 0;
    probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
  });

  return {
    backend: {
      async call(route, input, options) {
        if (writesFields(route)) await requireCurrentServer();
        return callRoute(route, input, options);
      },
    },
    reportHeartbeat(serverProtocol) {
      // The replies of the server's previous release say nothing about this one.
      if (serverProtocol !== connectivity.getState().serverProtocol) unreadableSources.clear();
      connectivity.setState({ serverProtocol });
      reportReply(SOCKET_PATH, true);
    },
    reportUnreadableEvent() {
      if (unreadableSources.has(SOCKET_PATH)) return;
      reportReply(SOCKET_PATH, false);
      // The event may have been a heartbeat. A failure is already reflected in `connectivity`.
      fetchServerProtocol().catch(() => {});
    },
    close() {
      stopProbeScheduling();
      clearInterval(probeTimer);
    },
  };
}
