import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { expect, onTestFinished, test } from "vitest";
import { SAMPLE_ACCOUNTS } from "../../dev/sample-accounts";
import { isProductionDatabase, markSeeded } from "../../dev/seed/seed-marker";
import { createThrowawayDatabase } from "../support/throwaway-database";

async function createEmptyDatabase() {
  const { url, drop } = await createThrowawayDatabase();
  const database = connectDatabase(url, createLogger("silent"));
  onTestFinished(() => database.$client.end().then(drop));
  return database;
}

async function createDatabaseWithAccount(email) {
  const database = await createEmptyDatabase();
  await database.$client.query("create table users as select $1::text as email", [email]);
  return database;
}

test("an unseeded database with an account is a production database", async () => {
  const database = await createDatabaseWithAccount("designer@studio.test");
  expect(await isProductionDatabase(database)).toBe(true);
});

test("an empty database is not a production database", async () => {
  expect(await isProductionDatabase(await createEmptyDatabase())).toBe(false);
});

test("an interrupted seed does not leave a production database", async () => {
  const database = await createDatabaseWithAccount(SAMPLE_ACCOUNTS.admin.email);
  expect(await isProductionDatabase(database)).toBe(false);
});

test("a seeded database with a new account is not a production database", async () => {
  const database = await createDatabaseWithAccount("designer@studio.test");
  await markSeeded(database);
  expect(await isProductionDatabase(database)).toBe(false);
});
