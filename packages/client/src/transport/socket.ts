import type { SocketEvent } from "@taptrail/protocol/socket-events";

export interface SocketListener {
  onEvent(event: SocketEvent): void;
  /** Called for a message that this release's schemas reject. */
  onUnreadableEvent(): void;
  onClose(code: number): void;
}

export interface Socket {
  /** Opens one connection. The returned function closes it without calling `onClose`. */
  connect(listener: SocketListener): () => void;
}
