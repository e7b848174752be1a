import type { Edit } from "@taptrail/protocol/edits";
import { hotspotSchema, rectSchema } from "@taptrail/protocol/entities/hotspot";
import { screenSchema, type Screen } from "@taptrail/protocol/entities/screen";
import { idSchema } from "@taptrail/protocol/fields";
import * as z from "@taptrail/protocol/zod";
import type { ProjectView } from "../documents/project-view";

/** The values that replacing a screen's image overwrites. */
export const replacedImageSchema = z.object({
  screenId: idSchema,
  fields: screenSchema
    .pick({
      imageKey: true,
      width: true,
      height: true,
      sourceName: true,
      headerPx: true,
      footerPx: true,
      isResized: true,
    })
    // An upload that release 1.0.0 queued lacks the optional fields.
    .extend(
      screenSchema.pick({ sourcePaths: true, barOrigin: true, isAnalyzing: true }).partial().shape,
    ),
  hotspots: z.array(
    hotspotSchema
      .pick({ needsCheck: true, origin: true })
      .partial()
      .extend({ ...rectSchema.shape, id: idSchema }),
  ),
});

export type ReplacedImage = z.infer<typeof replacedImageSchema>;

export function captureReplacedImage(view: ProjectView, screen: Screen): ReplacedImage {
  const hotspots = view.hotspotsByScreenId.get(screen.id);
  return replacedImageSchema.parse({ screenId: screen.id, fields: screen, hotspots });
}

/**
 * The edits that take the refused image `imageKey` out of a project. A replaced screen gets its
 * previous image back. A new screen is deleted, unless it has gained hotspots.
 */
export function planImageRollback(
  view: ProjectView,
  imageKey: string,
  replacedImage?: ReplacedImage,
): Edit[] {
  const screens = view.screens.filter((screen) => screen.imageKey === imageKey);
  return screens.flatMap((screen): Edit[] => {
    const hotspotIds = new Set(view.hotspotsByScreenId.get(screen.id)?.map(({ id }) => id));
    if (screen.id !== replacedImage?.screenId)
      return hotspotIds.size === 0 ? [{ op: "delete", entity: "screen", id: screen.id }] : [];
    return [
      { op: "update", entity: "screen", id: screen.id, payload: replacedImage.fields },
      ...replacedImage.hotspots
        .filter(({ id }) => hotspotIds.has(id))
        .map(({ id, ...payload }): Edit => ({
          op: "update",
          entity: "hotspot",
          id,
          payload,
          propagate: false,
        })),
    ];
  });
}
