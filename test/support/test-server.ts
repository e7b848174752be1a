import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { ServerContext, ServerDependencies } from "@taptrail/server/context";
import { connectDatabase } from "@taptrail/server/database/connection";
import { createWebAppHandler } from "@taptrail/server/http/web-app";
import { createLogger } from "@taptrail/server/logger";
import { createSmtpMailer } from "@taptrail/server/mail/mailer";
import { encodeAvifJob } from "@taptrail/server/media/avif-tiles";
import { createDirectoryStore } from "@taptrail/server/media/directory-store";
import { processImage } from "@taptrail/server/media/process-image";
import { WEB_APP_DIRECTORY } from "@taptrail/server/paths";
import { startServer } from "@taptrail/server/server";
import { runStatement } from "../../dev/database";
import { listenOnLoopback } from "../../dev/listen";
import { startMailCatcher } from "../../dev/mail-catcher";
import { createThrowawayDatabase } from "./throwaway-database";

const TEST_SECRET_KEY = "test-secret-key-of-at-least-32-characters";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Each new link or test would otherwise encode its screens, at about a CPU second for each. */
function skipAvifJobs({ jobQueue }: ServerContext) {
  const { enqueue } = jobQueue;
  jobQueue.enqueue = async (transaction, job, data) => {
    if (job.name !== encodeAvifJob.name) await enqueue(transaction, job, data);
  };
}

/** The real server, in this process, with its own database, media directory and SMTP catcher. */
export async function startTestServer({
  databaseDump,
  encodesAvif = false,
  ...overrides
}: Partial<ServerDependencies> & { databaseDump?: string; encodesAvif?: boolean } = {}) {
  const database = await createThrowawayDatabase(
    databaseDump ? undefined : process.env.TEST_TEMPLATE_DATABASE,
  );
  if (databaseDump) await runStatement(database.url, databaseDump);
  const mediaDirectory = await mkdtemp(join(tmpdir(), "taptrail-media-"));
  const mailCatcher = await startMailCatcher();
  const httpServer = createServer();
  const url = `http://127.0.0.1:${await listenOnLoopback(httpServer)}`;
  const clock = createAdjustableClock();
  const logger = overrides.logger ?? createLogger("error");
  const server = await startServer(httpServer, {
    database: connectDatabase(database.url, logger),
    mediaStore: createDirectoryStore(mediaDirectory),
    processImage,
    mailer: createSmtpMailer(mailCatcher.url, "Taptrail <hello@taptrail.test>"),
    identityProviders: [],
    serveWebApp: createWebAppHandler(WEB_APP_DIRECTORY),
    clock,
    logger,
    publicUrl: url,
    secretKey: TEST_SECRET_KEY,
    // Lets a test choose its client address with X-Forwarded-For.
    trustProxy: 1,
    ...overrides,
  });
  if (!encodesAvif) skipAvifJobs(server.context);
  return {
    ...server,
    url,
    clock,
    databaseUrl: database.url,
    mediaDirectory,
    mailCatcher,
    async close() {
      await server.close();
      await Promise.all([
        mailCatcher.close(),
        database.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
