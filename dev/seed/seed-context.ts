import type { Backend } from "@taptrail/client/transport/backend";
import type { ServerContext } from "@taptrail/server/context";

export interface SeedContext {
  server: ServerContext;
  /** Signed in as the sample editor. */
  backend: Backend;
  orgId: string;
}
