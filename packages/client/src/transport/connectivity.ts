import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface ConnectivityState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
  /** Null until the server has reported its protocol number. */
  serverProtocol: number | null;
  /** True while the latest reply of some route, or a recent socket event, could not be parsed. */
  hasUnreadableReply: boolean;
}

export type Connectivity = StoreApi<ConnectivityState>;

export function createConnectivity(): Connectivity {
  return createStore<ConnectivityState>(() => ({
    isDeviceOnline: true,
    isServerReachable: true,
    serverProtocol: null,
    hasUnreadableReply: false,
  }));
}

export function isOnline(state: ConnectivityState): boolean {
  return state.isDeviceOnline && state.isServerReachable;
}

/** The server's protocol number while the app or the server needs updating, and otherwise null. */
export function getMismatchedProtocol(state: ConnectivityState): number | null {
  const serverProtocol = state.serverProtocol ?? PROTOCOL_NUMBER;
  return serverProtocol !== PROTOCOL_NUMBER || state.hasUnreadableReply ? serverProtocol : null;
}
