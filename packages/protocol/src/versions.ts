import { screenImageSchema } from "./entities/screen";
import { idSchema, timestampSchema } from "./fields";
import * as z from "./zod";

export const VERSION_LIMITS = {
  /** How long a version with no name is stored. */
  automaticDays: 90,
  namedCount: 1000,
} as const;

/** Saved on request, before an update of images, or before a restore. */
export const VERSION_REASONS = ["manual", "update", "restore"] as const;

const screenChangeCountsSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  removedCount: z.int(),
});

export const projectVersionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** Null for an automatic version, which expires. */
  name: z.string().nullable(),
  reason: z.enum(VERSION_REASONS),
  /** Null, like `authorName`, once the author's data has been deleted. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  createdAt: timestampSchema,
  screenCount: z.int(),
  /** What the update or restore did. For a manual version, what changed since the previous one. */
  changes: screenChangeCountsSchema,
  /** The first few screens that `changes` counts, as they are in this version. */
  previewScreens: z.array(screenImageSchema.extend({ id: idSchema, name: z.string() })),
});

export type ProjectVersion = z.infer<typeof projectVersionSchema>;
export type ScreenChangeCounts = ProjectVersion["changes"];

export function getVersionsQueryKey(projectId: string): string[] {
  return ["versions", projectId];
}
