import { pgTable, text } from "drizzle-orm/pg-core";

/** The data migrations that have run. */
export const dataMigrations = pgTable("data_migrations", { name: text().primaryKey() });
