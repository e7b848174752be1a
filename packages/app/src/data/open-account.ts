import { openSyncClient, type SyncClient } from "@taptrail/client/sync-client";
import { AppState } from "react-native";
import { generateId } from "@/platform/generate-id";
import type { Services } from "./services";

export interface AccountIdentity {
  serverUrl: string;
  token: string;
  userId: string;
}

/** The running services of the signed-in user. */
export interface Account extends AccountIdentity {
  /** Names this user's storage for this server. Safe as a file name. */
  storageName: string;
  client: SyncClient;
  /** Stops syncing and keeps everything that is stored. */
  close(): void;
  /** Stops syncing and deletes everything that is stored, unsent work included. */
  wipe(): Promise<void>;
}

export async function openAccount(
  services: Services,
  identity: AccountIdentity,
  onUnauthorized: () => void,
): Promise<Account> {
  const storageName = `taptrail-${identity.serverUrl.replace(/\W+/g, "_")}-${identity.userId}`;
  const storage = await services.openStorage(storageName);
  const client = await openSyncClient({
    backend: services.createBackend(identity),
    socket: services.createSocket(identity),
    tabs: services.openTabChannel(storageName),
    storage,
    generateId,
    onUnauthorized,
  });

  const stopNetworkWatch = services.watchNetwork(identity.serverUrl, (isDeviceOnline) => {
    const wasOffline = !client.connectivity.getState().isDeviceOnline;
    client.connectivity.setState({ isDeviceOnline });
    if (isDeviceOnline && wasOffline) client.reconnect();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active" && !client.connectivity.getState().isServerReachable) client.reconnect();
  });

  function close(): void {
    stopNetworkWatch();
    appStateSubscription.remove();
    client.close();
  }

  return {
    ...identity,
    storageName,
    client,
    close,
    async wipe() {
      close();
      await storage.write([{ type: "delete-prefix", prefix: "" }]);
    },
  };
}
