import { once } from "node:events";
import { createServer } from "node:http";
import { readIdentityProviders } from "./auth/identity-providers";
import { openDatabase } from "./database/open-database";
import { loadEnvFile } from "./env-file";
import { createWebAppHandler } from "./http/web-app";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/mailer";
import { createMediaStore, openMediaStore } from "./media/create-store";
import { processImage } from "./media/process-image";
import { deleteOrphanedDirectories } from "./media/temporary-directory";
import { WEB_APP_DIRECTORY } from "./paths";
import { createScreenReader } from "./screen-reading/screen-reader";
import { startServer } from "./server";
import { parseSettings, serverSettingsSchema, SettingsError, validateSettings } from "./settings";

const logger = createLogger("info");

// pg-boss leaves some statements unawaited, and one failure must not end every request.
process.on("unhandledRejection", (error) => logger.error({ err: error }, "unhandled rejection"));

async function runServer(): Promise<void> {
  loadEnvFile();
  validateSettings([
    () => parseSettings(serverSettingsSchema, process.env),
    () => createMediaStore(process.env),
    () => readIdentityProviders(process.env),
  ]);
  const settings = parseSettings(serverSettingsSchema, process.env);
  await deleteOrphanedDirectories();
  const httpServer = createServer();
  const server = await startServer(httpServer, {
    mediaStore: await openMediaStore(process.env),
    processImage,
    identityProviders: readIdentityProviders(process.env),
    database: await openDatabase(settings.DATABASE_URL, logger),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    screenReader: settings.READ_SCREENS ? createScreenReader(logger) : undefined,
    serveWebApp: createWebAppHandler(WEB_APP_DIRECTORY),
    clock: Date,
    logger,
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    trustProxy: settings.TRUST_PROXY,
    signUpDomains: settings.SIGN_UP,
    storageQuotaGigabytes: settings.STORAGE_QUOTA_GB,
  });
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await once(httpServer.listen(settings.PORT, settings.HOST), "listening");
  logger.info({ address: httpServer.address(), publicUrl: settings.PUBLIC_URL }, "listening");

  await shutdownSignal;
  logger.info("shutting down");
  await server.close();
}

try {
  await runServer();
  process.exit(0);
} catch (error) {
  if (error instanceof SettingsError) console.error(error.message);
  else logger.fatal({ err: error }, "server failed");
  process.exit(1);
}
