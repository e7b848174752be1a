import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { json, pgTable, text } from "drizzle-orm/pg-core";
import { images } from "../media/tables";

/** A row goes with its image, so a purge leaves no recognised text. */
export const imageReadings = pgTable("image_readings", {
  imageKey: text()
    .primaryKey()
    .references(() => images.key, { onDelete: "cascade" }),
  reading: json().$type<ScreenReading>().notNull(),
});
