import { WebSocket } from "ws";

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });
