import type { SocketEvent } from "@taptrail/protocol/socket-events";

export interface SocketListener {
  onEvent(event: SocketEvent): void;
  onClose(code: number): void;
}

export interface Socket {
  /** Opens one connection. The returned function closes it without calling `onClose`. */
  connect(listener: SocketListener): () => void;
}
