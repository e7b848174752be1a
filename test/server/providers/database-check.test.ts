import { openDatabase } from "@taptrail/server/database/open-database";
import { createLogger } from "@taptrail/server/logger";
import { expect, onTestFinished, test } from "vitest";
import { replaceDatabaseName, runStatement } from "../../../dev/database";
import { ADMIN_DATABASE_URL, createThrowawayDatabase } from "../../support/throwaway-database";

async function openAndClose(url) {
  const database = await openDatabase(url, createLogger("silent"));
  await database.$client.end();
}

async function createLatin1Database() {
  const { name, url, drop } = await createThrowawayDatabase();
  await drop();
  await runStatement(
    ADMIN_DATABASE_URL,
    `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
  );
  onTestFinished(drop);
  return url;
}

test("a missing database is named with the setting", async () => {
  await expect(openAndClose(replaceDatabaseName(ADMIN_DATABASE_URL, "missing"))).rejects.toThrow(
    /DATABASE_URL: cannot connect .*missing/,
  );
});

test("a malformed URL is named without its password", async () => {
  await expect(openAndClose("postgres://user:pass/word@127.0.0.1/taptrail")).rejects.toMatchObject({
    problems: ["DATABASE_URL: cannot connect (TypeError: Invalid URL)"],
  });
});

test("an empty LATIN1 database is refused", async () => {
  await expect(openAndClose(await createLatin1Database())).rejects.toThrow(
    "DATABASE_URL: the database's encoding is LATIN1, and must be UTF8",
  );
});

test("a LATIN1 database that is in use opens", async () => {
  const url = await createLatin1Database();
  await runStatement(url, "create table users ()");
  await expect(openAndClose(url)).resolves.toBeUndefined();
});
