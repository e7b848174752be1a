import type { Server } from "node:http";
import { promisify } from "node:util";
import { LIMITS } from "@taptrail/protocol/limits";
import { SOCKET_PATH } from "@taptrail/protocol/socket-events";
import { createDocumentCache } from "./content/document-cache";
import type { ServerContext, ServerDependencies } from "./context";
import { migrateDatabase } from "./database/migrate";
import { FEATURE_FACTORIES } from "./features";
import { createApp } from "./http/create-app";
import type { RouteHandler } from "./http/route-handler";
import { createJobQueue } from "./jobs/queue";
import { withOpenApiRoute } from "./openapi/route";
import { createPlayDocumentReader } from "./public-prototype/play-documents";
import { createPublicCache } from "./public-prototype/public-cache";
import { createEventBus } from "./realtime/event-bus";
import { createSocketServer } from "./realtime/socket-server";

const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface TaptrailServer {
  context: ServerContext;
  routeHandlers: RouteHandler[];
  /** Drains requests, stops jobs and closes the database pool. */
  close(): Promise<void>;
}

async function drainConnections(httpServer: Server): Promise<void> {
  // A keep-alive connection that is busy at close() would stay open after its response.
  const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  if (httpServer.listening) await promisify(httpServer.close.bind(httpServer))();
  clearInterval(sweepTimer);
  clearTimeout(drainTimer);
}

/** Migrates the database and attaches Taptrail to `httpServer`, on which the caller listens. */
export async function startServer(
  httpServer: Server,
  dependencies: ServerDependencies,
): Promise<TaptrailServer> {
  const { database, logger } = dependencies;
  await migrateDatabase(database);

  const context: ServerContext = {
    ...dependencies,
    eventBus: createEventBus(database, logger),
    jobQueue: createJobQueue(database, logger),
    documentCache: createDocumentCache(),
    readPlayDocument: createPlayDocumentReader(database),
    publicCache: createPublicCache(),
  };
  const features = await Promise.all(
    FEATURE_FACTORIES.map((createFeature) => createFeature(context)),
  );
  const routeHandlers = withOpenApiRoute(
    features.flatMap((feature) => feature.routes),
    context.publicUrl,
  );
  const socketServer = createSocketServer(context);
  const pushChannels = [socketServer, ...features.flatMap((feature) => feature.pushChannel ?? [])];
  await context.eventBus.start({
    onMessage: (message) => pushChannels.forEach((channel) => channel.onMessage(message)),
    onReconnect: () => pushChannels.forEach((channel) => channel.onReconnect()),
  });
  await context.jobQueue.start(features.flatMap((feature) => feature.jobs ?? []));

  httpServer.requestTimeout = LIMITS.uploadTimeoutMs;
  httpServer.on("request", createApp(context, routeHandlers));
  httpServer.on("upgrade", (request, stream, head) => {
    if (request.url === SOCKET_PATH) socketServer.handleUpgrade(request, stream, head);
    else if (httpServer.listenerCount("upgrade") === 1) stream.destroy();
  });

  return {
    context,
    routeHandlers,
    async close() {
      for (const channel of pushChannels) channel.close();
      await Promise.all([drainConnections(httpServer), context.jobQueue.stop()]);
      await Promise.all([context.eventBus.stop(), ...features.map((feature) => feature.close?.())]);
      await database.$client.end();
    },
  };
}
