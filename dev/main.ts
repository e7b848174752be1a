import { createServer } from "node:http";
import { SOCKET_PATH } from "@taptrail/protocol/socket-events";
import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { createSmtpMailer } from "@taptrail/server/mail/mailer";
import { createDirectoryStore } from "@taptrail/server/media/directory-store";
import { processImage } from "@taptrail/server/media/process-image";
import { createScreenReader } from "@taptrail/server/screen-reading/screen-reader";
import { startServer } from "@taptrail/server/server";
import { startBundler } from "./bundler";
import { createDatabaseIfMissing, exitWithConnectionError, getDatabaseUrl } from "./database";
import { createDevRoutes } from "./dev-routes";
import { startIdentityProvider } from "./identity-provider";
import { listenOnLoopback, LOOPBACK_HOST } from "./listen";
import { isLoopbackRequest, listenOnNetwork, resolveNetworkHost } from "./local-network";
import { startMailCatcher } from "./mail-catcher";
import { seedDatabaseOnce } from "./seed/seed-database";
import { isProductionDatabase } from "./seed/seed-marker";

const DEFAULT_PORT = 3000;

// An explicit exit runs the "exit" listener that stops Metro.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());

const networkHost = resolveNetworkHost(process.argv.slice(2));
const databaseUrl = getDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error: unknown) =>
  exitWithConnectionError(databaseUrl, error),
);
const logger = createLogger("warn");
const database = connectDatabase(databaseUrl, logger);
// `npm start` reads the same .env, and its jobs must not run against the stand-ins.
if (await isProductionDatabase(database)) {
  console.error(
    "\nDATABASE_URL names a database with real accounts. Set it to another for `npm run dev`.\n",
  );
  process.exit(1);
}

const httpServer = createServer();
const port = await listenOnLoopback(httpServer, Number(process.env.PORT || DEFAULT_PORT)).catch(
  () => listenOnLoopback(httpServer),
);
if (networkHost) await listenOnNetwork(httpServer, networkHost, port);
const loopbackUrl = `http://${LOOPBACK_HOST}:${port}`;
const publicUrl = networkHost ? `http://${networkHost}:${port}` : loopbackUrl;

console.log("Bundling the app. The first run takes about a minute…");
const bundler = await startBundler();
const mailCatcher = await startMailCatcher({
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
});
const identityProvider = await startIdentityProvider(port + 1).catch(() => startIdentityProvider());
const { context } = await startServer(httpServer, {
  database,
  mediaStore: createDirectoryStore(".data/media"),
  processImage,
  mailer: createSmtpMailer(mailCatcher.url, "Taptrail <hello@taptrail.test>"),
  identityProviders: [identityProvider.provider],
  screenReader: createScreenReader(logger),
  serveWebApp: createDevRoutes(publicUrl, mailCatcher.mails).use(bundler.serveWebApp),
  clock: Date,
  logger,
  publicUrl,
  secretKey: "development-only-secret-key-0000000000",
  trustProxy: false,
});
httpServer.on("upgrade", (request, _stream, head) => {
  if (request.url === SOCKET_PATH) return;
  // Metro's sockets include its debugger.
  if (isLoopbackRequest(request)) bundler.handleUpgrade(request, request.socket, head);
  else request.socket.destroy();
});

await Promise.all([seedDatabaseOnce(context), bundler.ready]);
console.log(`
Taptrail is running at ${loopbackUrl}
Sample accounts and the mailbox: ${loopbackUrl}/dev
${networkHost ? `On your network: ${publicUrl}` : "To reach it from a phone: npm run dev -- --lan"}
`);
