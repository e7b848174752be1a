import { COMMENT_LIMITS } from "./comment-limits";
import { mediaKeySchema, screenImageSchema } from "./entities/screen";
import { createRequiredTextSchema, idSchema, timestampSchema } from "./fields";
import * as z from "./zod";

const FRACTION_MESSAGE = "Use a fraction of the image, from 0 to 1";

const fractionSchema = z.number(FRACTION_MESSAGE).min(0, FRACTION_MESSAGE).max(1, FRACTION_MESSAGE);

export const commentTextSchema = createRequiredTextSchema(
  COMMENT_LIMITS.textLength,
  "Write a comment",
);

export const newReplySchema = z.object({ id: idSchema, text: commentTextSchema });

export const newThreadSchema = newReplySchema.extend({
  screenId: idSchema,
  x: fractionSchema,
  y: fractionSchema,
  /** The image that the author saw. Defaults to the screen's current one. */
  imageKey: mediaKeySchema.optional(),
});

const commentSchema = z.object({
  id: idSchema,
  /** Empty for a thread's first comment that was deleted while it had replies. */
  text: z.string(),
  /** Null once the comment, or its author's account, has been deleted. */
  authorName: z.string().nullable(),
  isVisitor: z.boolean(),
  isOwn: z.boolean(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});

/** A thread has the id and the fields of its first comment. */
export const threadSchema = commentSchema.extend({
  /** Counts from 1 for each link, and for the team's own threads. */
  number: z.int(),
  screenId: idSchema,
  /** The pin, on the image that the reader sees. */
  x: z.number(),
  y: z.number(),
  /** The image that the thread was written on and the pin there. Null while that is the current one. */
  earlierImage: screenImageSchema.extend({ x: z.number(), y: z.number() }).nullable(),
  /** True while the spot has not been found in the current image. */
  isPinEstimated: z.boolean(),
  isResolved: z.boolean(),
  /** Always false for a visitor. */
  isUnread: z.boolean(),
  /** The link whose visitors read the thread. Null for a thread that only the team reads. */
  link: z.object({ id: idSchema, name: z.string().nullable(), revoked: z.boolean() }).nullable(),
  replies: z.array(commentSchema),
});

export const threadChangesSchema = z.object({
  items: z.array(threadSchema),
  nextCursor: z.null(),
  /** Pass it as `since` to get only what changes from now on. */
  revision: z.string(),
  /** False when `items` and `removedIds` are the changes after `since`. */
  isComplete: z.boolean(),
  removedIds: z.array(idSchema),
});

export type NewReply = z.infer<typeof newReplySchema>;
export type NewThread = z.infer<typeof newThreadSchema>;
export type ThreadComment = z.infer<typeof commentSchema>;
export type Thread = z.infer<typeof threadSchema>;
export type ThreadChanges = z.infer<typeof threadChangesSchema>;

export function getCommentsQueryKey(projectId: string): string[] {
  return ["comments", projectId];
}
