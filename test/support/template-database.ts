import { connectDatabase } from "@taptrail/server/database/connection";
import { migrateDatabase } from "@taptrail/server/database/migrate";
import { createLogger } from "@taptrail/server/logger";
import { createThrowawayDatabase } from "./throwaway-database";

/** The global setup of vitest and Playwright: migrates one database, which test servers clone. */
export default async function createTemplateDatabase() {
  const template = await createThrowawayDatabase();
  const database = connectDatabase(template.url, createLogger("error"));
  await migrateDatabase(database);
  await database.$client.end();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
