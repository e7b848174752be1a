import type { SocketListener } from "@taptrail/client/transport/socket";
import type { SocketEvent } from "@taptrail/protocol/socket-events";

const CLOSE_ABNORMAL = 1006;

export type FakeSocket = ReturnType<typeof createFakeSocket>;

/** A Socket that emits events on demand. */
export function createFakeSocket(onConnect = () => {}) {
  let activeListener: SocketListener | null = null;
  const socket = {
    connectionCount: 0,
    /** While true, emitted events are lost. */
    isMuted: false,
    connect(listener: SocketListener) {
      activeListener = listener;
      socket.connectionCount += 1;
      void Promise.resolve().then(onConnect);
      return () => {
        if (activeListener === listener) activeListener = null;
      };
    },
    emit(event: SocketEvent) {
      if (!socket.isMuted) activeListener?.onEvent(event);
    },
    emitUnreadable: () => activeListener?.onUnreadableEvent(),
    close: (code = CLOSE_ABNORMAL) => activeListener?.onClose(code),
  };
  return socket;
}
