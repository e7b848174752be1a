import type { Tables } from "@taptrail/core/documents/document";
import { findLabelChanges } from "@taptrail/core/screen-reading/hotspot-labels";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ScreenReadings } from "@taptrail/protocol/screen-reading";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { screens } from "../content/tables";
import type { Executor } from "../database/connection";
import { memoizeQuery } from "../database/queries";
import { images } from "../media/tables";
import { imageReadings } from "./tables";

/** A condition on `screens`. */
export const isUnreadScreen = sql`(
  ${screens.deletedAt} is null
  and not exists (select from ${imageReadings} where ${imageReadings.imageKey} = ${screens.imageKey})
)`;

/** Counts the screens of `projectId` that have a stored image and no reading. */
export function countPendingScreens(executor: Executor, projectId: string): Promise<number> {
  return executor.$count(
    screens,
    and(eq(screens.projectId, projectId), isNotNull(screens.placeholder), isUnreadScreen),
  );
}

const getReadingsQuery = memoizeQuery((executor) =>
  executor
    .select({ imageKey: imageReadings.imageKey, reading: imageReadings.reading })
    .from(imageReadings)
    .innerJoin(images, eq(images.key, imageReadings.imageKey))
    .where(
      and(
        eq(images.orgId, sql.placeholder("orgId")),
        sql`${images.key} = any(${sql.placeholder("keys")}::text[])`,
      ),
    )
    .prepare("select_readings"),
);

/** A screen can name any key, so only the images of `orgId` count. */
export async function findReadings(
  executor: Executor,
  orgId: string,
  imageKeys: readonly string[],
): Promise<ScreenReadings> {
  if (imageKeys.length === 0) return new Map();
  const rows = await getReadingsQuery(executor).execute({ orgId, keys: [...new Set(imageKeys)] });
  return new Map(rows.map(({ imageKey, reading }) => [imageKey, reading]));
}

/** The new label, by id, of each of `hotspots` whose label differs from its screen's stored reading. */
export async function readLabelChanges(
  executor: Executor,
  orgId: string,
  tables: Tables,
  hotspots: readonly Hotspot[],
): Promise<Map<string, string | null>> {
  const imageKeys = hotspots.flatMap(({ screenId }) => tables.screen.get(screenId)?.imageKey ?? []);
  return findLabelChanges(tables, hotspots, await findReadings(executor, orgId, imageKeys));
}
