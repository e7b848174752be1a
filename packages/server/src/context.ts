import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { IdentityProvider } from "./auth/identity-providers";
import type { DocumentCache } from "./content/document-cache";
import type { Database } from "./database/connection";
import type { RouteHandler } from "./http/route-handler";
import type { JobHandler, JobQueue } from "./jobs/queue";
import type { Mailer } from "./mail/mailer";
import type { ImageProcessor } from "./media/process-image";
import type { MediaStore } from "./media/store";
import type { PlayDocumentReader } from "./public-prototype/play-documents";
import type { PublicCache } from "./public-prototype/public-cache";
import type { BusSubscriber, EventBus } from "./realtime/event-bus";
import type { ScreenReader } from "./screen-reading/screen-reader";

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

/** Everything that the server is handed. Production, dev and tests each build their own. */
export interface ServerDependencies {
  database: Database;
  mediaStore: MediaStore;
  processImage: ImageProcessor;
  mailer: Mailer;
  identityProviders: IdentityProvider[];
  /** Omitted, no screen is read. */
  screenReader?: ScreenReader;
  serveWebApp: RequestHandler;
  clock: Clock;
  logger: Logger;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  secretKey: string;
  trustProxy: string | number | false;
  /** The mail domains that can sign up without an invitation. Omitted, anyone can. */
  signUpDomains?: string[];
  /** Per org. Omitted, the default applies. */
  storageQuotaGigabytes?: number;
}

export interface ServerContext extends ServerDependencies {
  eventBus: EventBus;
  jobQueue: JobQueue;
  documentCache: DocumentCache;
  readPlayDocument: PlayDocumentReader;
  publicCache: PublicCache;
}

/** Long-lived connections that relay bus messages. Closed before requests are drained. */
export interface PushChannel extends BusSubscriber {
  close(): void;
}

export interface Feature {
  routes: RouteHandler[];
  jobs?: JobHandler[];
  pushChannel?: PushChannel;
  close?(): Promise<void>;
}

/** The ISO 8601 time `offsetMs` from now. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now() + offsetMs).toISOString();
}
