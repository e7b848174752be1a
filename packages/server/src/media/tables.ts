import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../database/columns";
import { orgs } from "../orgs/tables";

export const images = pgTable(
  "images",
  {
    key: text().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => orgs.id, { onDelete: "cascade" }),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    imageHash: text().notNull(),
    /** The size of the uploaded file. Null until a job has measured an image that was stored without it. */
    byteCount: integer(),
    createdAt: isoTimestamp().notNull(),
    isAvifRequested: boolean().notNull().default(false),
    /** When the daily purge first found nothing referring to the image. */
    unreferencedSince: isoTimestamp(),
  },
  (table) => [index().on(table.orgId)],
);
