import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { runStatement } from "../../dev/database";
import { startMailCatcher } from "../../dev/mail-catcher";
import { createThrowawayDatabase } from "./throwaway-database";

export const PRODUCTION_ENTRY = resolve("packages/server/dist/main.js");

async function startProcess(
  [executable, ...args]: string[],
  environment,
  workingDirectory: string,
) {
  const child = spawn(executable, args, {
    env: environment,
    cwd: workingDirectory,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "close").then(([code]) => code);
  const logEntries = [];
  const port = await new Promise((resolvePort, reject) => {
    void exitCode.then((code) =>
      reject(
        new Error(`The server exited with code ${code}: ${JSON.stringify(logEntries.at(-1))}`),
      ),
    );
    createInterface(child.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === "listening") resolvePort(entry.address.port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logEntries,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return exitCode;
    },
  };
}

/**
 * Processes of the built production server, started at once on one new database and media
 * directory. The result can be passed to `createAdmin` and `createMember`.
 */
export async function startProductionCluster(
  processCount: number,
  command = [process.execPath, PRODUCTION_ENTRY],
) {
  const database = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "taptrail-media-"));
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "taptrail-temporary-"));
  const mailCatcher = await startMailCatcher();
  const environment = {
    PATH: process.env.PATH,
    DATABASE_URL: database.url,
    PUBLIC_URL: "https://taptrail.test",
    PORT: "0",
    SECRET_KEY: "cluster-secret-key-of-at-least-32-characters",
    READ_SCREENS: "false",
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: "hello@taptrail.test",
    MEDIA_DIR: mediaDirectory,
    TMPDIR: temporaryDirectory,
  };
  const processes = await Promise.all(
    Array.from({ length: processCount }, () => startProcess(command, environment, mediaDirectory)),
  );
  const context = { database: connectDatabase(database.url, createLogger("silent")), clock: Date };
  return {
    get url() {
      return processes[0].url;
    },
    context,
    processes,
    mailCatcher,
    temporaryDirectory,
    async killAndRestart(index: number) {
      await processes[index].stop();
      processes[index] = await startProcess(command, environment, mediaDirectory);
    },
    /** Terminates this database's connections whose last statement matches `queryPattern`. */
    terminateConnections: (queryPattern = "%") =>
      runStatement(
        database.url,
        `select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and pid <> pg_backend_pid() and query like '${queryPattern}'`,
      ),
    async close() {
      await Promise.all([
        ...processes.map(({ stop }) => stop()),
        context.database.$client.end(),
        mailCatcher.close(),
      ]);
      await Promise.all([
        database.drop(),
        rm(mediaDirectory, { recursive: true, force: true }),
        rm(temporaryDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
