import { getBackoffDelay } from "@taptrail/core/queue/backoff";
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  type SocketEvent,
} from "@taptrail/protocol/socket-events";
import type { Socket } from "./socket";

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface LiveConnectionListener {
  /** Called before the first event of each connection. */
  onConnect(): void;
  onEvent(event: SocketEvent): void;
  onUnreadableEvent(): void;
  onDisconnect(): void;
  onUnauthorized(): void;
}

export interface LiveConnection {
  /** Drops the current connection or backoff timer, and connects now. */
  reconnect(): void;
  close(): void;
}

/** Keeps `socket` connected: reconnects with backoff, and when heartbeats stop arriving. */
export function openLiveConnection(
  socket: Socket,
  listener: LiveConnectionListener,
): LiveConnection {
  let disconnect: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(timer);
    disconnect?.();
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => handleClose(null), IDLE_TIMEOUT_MS);
  }

  function handleClose(code: number | null): void {
    close();
    if (code === SOCKET_CLOSE_CODES.unauthorized) return listener.onUnauthorized();
    if (code === SOCKET_CLOSE_CODES.accessChanged) return reconnect();
    failureCount += 1;
    // Jitter spreads out the clients of a server that restarted.
    timer = setTimeout(reconnect, getBackoffDelay(failureCount) * (0.5 + Math.random() / 2));
    listener.onDisconnect();
  }

  function reconnect(): void {
    close();
    restartIdleTimer();
    let isConnected = false;
    function handleMessage(): void {
      restartIdleTimer();
      failureCount = 0;
      if (!isConnected) listener.onConnect();
      isConnected = true;
    }
    disconnect = socket.connect({
      onClose: handleClose,
      onEvent(event) {
        handleMessage();
        listener.onEvent(event);
      },
      onUnreadableEvent() {
        handleMessage();
        listener.onUnreadableEvent();
      },
    });
  }

  reconnect();
  return { reconnect, close };
}
