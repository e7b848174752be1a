import type { SyncClient } from "@taptrail/client/sync-client";
import type { Backend } from "@taptrail/client/transport/backend";
import { getMismatchedProtocol, isOnline } from "@taptrail/client/transport/connectivity";
import type { User } from "@taptrail/protocol/accounts";
import { createContext } from "react";
import { useStore } from "zustand";
import type { Account } from "./open-account";
import { useRequiredContext } from "./required-context";

export interface SignedInAccount extends Account {
  user: User;
}

/** Null while signed out. */
export const AccountContext = createContext<SignedInAccount | null>(null);

export function useAccount(): SignedInAccount {
  return useRequiredContext(AccountContext, "AccountProvider");
}

export function useClient(): SyncClient {
  return useAccount().client;
}

export function useBackend(): Backend {
  return useClient().backend;
}

export function useIsOnline(): boolean {
  return useStore(useClient().connectivity, isOnline);
}

/** A user-facing sentence that gives the cause while offline, and otherwise null. */
export function useOfflineCause(): string | null {
  return useStore(useClient().connectivity, ({ isDeviceOnline, isServerReachable }) => {
    if (!isDeviceOnline) return "You're offline.";
    return isServerReachable ? null : "Can't reach the server.";
  });
}

/** The server's protocol number while the app or the server needs updating, and otherwise null. */
export function useMismatchedProtocol(): number | null {
  return useStore(useClient().connectivity, getMismatchedProtocol);
}
