import { createDownloader } from "@taptrail/client/images/download-rendition";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import type { Services } from "@/data/services";
import { DEFAULT_SERVER_URL } from "./default-server-url";
import { openFileStore } from "./open-file-store";
import { openStorage } from "./open-storage";
import { openTabChannel } from "./open-tab-channel";
import { secureStore } from "./secure-store";
import { watchNetwork } from "./watch-network";

export const deviceServices: Services = {
  defaultServerUrl: DEFAULT_SERVER_URL,
  createBackend: createHttpBackend,
  createSocket: createWebSocket,
  createDownloader,
  openFileStore,
  openStorage,
  openTabChannel,
  secureStore,
  watchNetwork,
};
