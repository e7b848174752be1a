import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { tests } from "../content/tables";

/** The images that a published test has frozen. The media purge spares them. */
export const testImages = pgTable(
  "test_images",
  {
    testId: uuid()
      .notNull()
      .references(() => tests.id, { onDelete: "cascade" }),
    imageKey: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.imageKey] }), index().on(table.imageKey)],
);
