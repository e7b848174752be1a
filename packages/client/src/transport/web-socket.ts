import { parseJson } from "@taptrail/protocol/parse-json";
import { SOCKET_PATH, socketEventSchema } from "@taptrail/protocol/socket-events";
import type { ServerAccess } from "./backend";
import type { Socket } from "./socket";

export function createWebSocket({ serverUrl, token }: ServerAccess): Socket {
  return {
    connect(listener) {
      const socket = new WebSocket(serverUrl.replace(/^http/, "ws") + SOCKET_PATH);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onclose = ({ code }) => listener.onClose(code);
      // Every error is followed by a close event.
      socket.onerror = () => {};
      socket.onmessage = ({ data }) => {
        const event = parseJson(socketEventSchema, String(data));
        if (event) listener.onEvent(event);
        else listener.onUnreadableEvent();
      };
      return () => {
        socket.onclose = null;
        socket.onmessage = null;
        socket.close();
      };
    },
  };
}
