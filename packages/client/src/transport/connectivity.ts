import { ApiError, isUnauthorized } from "@taptrail/protocol/errors";
import { createStore, type StoreApi } from "zustand/vanilla";
import { UnreachableError, type Backend } from "./backend";

const SLOW_RESPONSE_MS = 5000;

export interface ConnectivityState {
  isDeviceOnline: boolean;
  isServerReachable: boolean;
}

export type Connectivity = StoreApi<ConnectivityState>;

export function createConnectivity(): Connectivity {
  return createStore<ConnectivityState>(() => ({ isDeviceOnline: true, isServerReachable: true }));
}

export function isOnline(state: ConnectivityState): boolean {
  return state.isDeviceOnline && state.isServerReachable;
}

/** Wraps `backend` so that every call updates `connectivity` and reports a 401. */
export function monitorBackend(
  backend: Backend,
  connectivity: Connectivity,
  onUnauthorized: () => void,
): Backend {
  const setReachable = (isServerReachable: boolean): void =>
    connectivity.setState({ isServerReachable });
  return {
    async call(route, input, options) {
      const slowTimer = options?.timeoutMs
        ? undefined
        : setTimeout(() => setReachable(false), SLOW_RESPONSE_MS);
      try {
        const response = await backend.call(route, input, options);
        setReachable(true);
        return response;
      } catch (error) {
        if (error instanceof UnreachableError) setReachable(false);
        if (error instanceof ApiError) setReachable(true);
        if (isUnauthorized(error)) onUnauthorized();
        throw error;
      } finally {
        clearTimeout(slowTimer);
      }
    },
  };
}
