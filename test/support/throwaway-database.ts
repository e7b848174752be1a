import { randomBytes } from "node:crypto";
import { getDatabaseUrl, replaceDatabaseName, runStatement } from "../../dev/database";

export const ADMIN_DATABASE_URL = replaceDatabaseName(getDatabaseUrl(), "postgres");

export async function createThrowawayDatabase(templateName = "template0") {
  const name = `taptrail_test_${randomBytes(8).toString("hex")}`;
  await runStatement(
    ADMIN_DATABASE_URL,
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: replaceDatabaseName(ADMIN_DATABASE_URL, name),
    drop: () => runStatement(ADMIN_DATABASE_URL, `drop database ${name} with (force)`),
  };
}
