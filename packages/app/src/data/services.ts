import type { DownloadRendition } from "@taptrail/client/images/download-rendition";
import type { FileStore } from "@taptrail/client/storage/file-store";
import type { KeyValueStore } from "@taptrail/client/storage/key-value-store";
import type { TabChannel } from "@taptrail/client/storage/tab-channel";
import type { Backend, ServerAccess } from "@taptrail/client/transport/backend";
import type { Socket } from "@taptrail/client/transport/socket";
import { createContext } from "react";
import { useRequiredContext } from "./required-context";

export interface SettingsStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  /** Calls `onChange` when another browser tab changes `key`. */
  watchItem?(key: string, onChange: () => void): void;
}

/** What the app's root is handed: the device's own services, or a test's. */
export interface Services {
  defaultServerUrl: string | null;
  createBackend(access: ServerAccess): Backend;
  createSocket(access: ServerAccess): Socket;
  createDownloader(access: ServerAccess): DownloadRendition;
  openFileStore(name: string): Promise<FileStore>;
  openStorage(name: string): Promise<KeyValueStore>;
  openTabChannel(name: string): TabChannel;
  secureStore: SettingsStore;
  watchNetwork(serverUrl: string, listener: (isOnline: boolean) => void): () => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "AppRoot");
}
