import { ImageCache } from "@taptrail/client/images/image-cache";
import { openSyncClient, type SyncClient } from "@taptrail/client/sync-client";
import { openUploads, type Uploads } from "@taptrail/client/uploads/open-uploads";
import { AppState } from "react-native";
import { generateId } from "@/platform/generate-id";
import { showErrorToast } from "@/ui/overlays/toast";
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
  imageCache: ImageCache;
  uploads: Uploads;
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
  const [storage, files] = await Promise.all([
    services.openStorage(storageName),
    services.openFileStore(storageName),
  ]);
  const client = await openSyncClient({
    backend: services.createBackend(identity),
    socket: services.createSocket(identity),
    tabs: services.openTabChannel(storageName),
    storage,
    generateId,
    onUnauthorized,
  });
  const imageCache = new ImageCache(client, files, services.createDownloader(identity));
  const uploads = await openUploads({ client, files, imageCache, onFailure: showErrorToast });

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
    uploads.close();
    imageCache.close();
    client.close();
  }

  return {
    ...identity,
    storageName,
    client,
    imageCache,
    uploads,
    close,
    async wipe() {
      close();
      await storage.write([{ type: "delete-prefix", prefix: "" }]);
      await files.deletePath("");
    },
  };
}
