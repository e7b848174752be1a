import type { AccountStorage } from "@taptrail/client/access/account-storage";
import type { StorageOwner } from "@taptrail/client/access/sign-out-queue";
import { openCommentOutbox, type CommentOutbox } from "@taptrail/client/comments/comment-outbox";
import { ImageCache } from "@taptrail/client/images/image-cache";
import { openSyncClient, type SyncClient } from "@taptrail/client/sync-client";
import { openUploads, type Uploads } from "@taptrail/client/uploads/open-uploads";
import { AppState } from "react-native";
import { generateId } from "@/platform/generate-id";
import { dismissStatusToasts, showErrorToast } from "@/ui/overlays/toast";
import type { Services } from "./services";

export interface AccountIdentity extends StorageOwner {
  token: string;
}

/** The running services of the signed-in user. */
export interface Account extends AccountIdentity {
  /** Names this user's storage for this server. Safe as a file name. */
  storageName: string;
  client: SyncClient;
  imageCache: ImageCache;
  uploads: Uploads;
  commentOutbox: CommentOutbox;
  /** Stops syncing and keeps everything that is stored. */
  close(): void;
}

function getStorageName({ serverUrl, userId }: StorageOwner): string {
  return `taptrail-${serverUrl.replace(/\W+/g, "_")}-${userId}`;
}

/** A toast such as "Added 2 screens" would contradict `message`. */
function announceUploadFailure(message: string): void {
  dismissStatusToasts();
  showErrorToast(message);
}

export async function openAccountStorage(
  services: Services,
  owner: StorageOwner,
): Promise<AccountStorage> {
  const storageName = getStorageName(owner);
  const [storage, files] = await Promise.all([
    services.openStorage(storageName),
    services.openFileStore(storageName),
  ]);
  return { storage, files };
}

export async function openAccount(
  services: Services,
  identity: AccountIdentity,
  onUnauthorized: () => void,
): Promise<Account> {
  const storageName = getStorageName(identity);
  const { storage, files } = await openAccountStorage(services, identity);
  let isClosed = false;
  const client = await openSyncClient({
    backend: services.createBackend(identity),
    socket: services.createSocket(identity),
    tabs: services.openTabChannel(storageName),
    // A reply that arrives after `close` must not write into storage that is being wiped.
    storage: {
      ...storage,
      write: async (writes) => (isClosed ? undefined : storage.write(writes)),
    },
    generateId,
    onUnauthorized,
  });
  const imageCache = new ImageCache(client, files, services.createDownloader(identity));
  const [uploads, commentOutbox] = await Promise.all([
    openUploads({ client, files, imageCache, onFailure: announceUploadFailure }),
    openCommentOutbox(client, generateId),
  ]);

  const stopNetworkWatch = services.watchNetwork(identity.serverUrl, (isDeviceOnline) => {
    const wasOffline = !client.connectivity.getState().isDeviceOnline;
    client.connectivity.setState({ isDeviceOnline });
    if (isDeviceOnline && wasOffline) client.reconnect();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active" && !client.connectivity.getState().isServerReachable) client.reconnect();
  });

  function close(): void {
    isClosed = true;
    stopNetworkWatch();
    appStateSubscription.remove();
    uploads.close();
    commentOutbox.close();
    imageCache.close();
    client.close();
  }

  return {
    ...identity,
    storageName,
    client,
    imageCache,
    uploads,
    commentOutbox,
    close,
  };
}
