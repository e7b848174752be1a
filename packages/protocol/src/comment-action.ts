import { newReplySchema, newThreadSchema } from "./comments";
import { idSchema } from "./fields";
import * as z from "./zod";

/** What a member can do to the comment `id`. Repeating an action changes nothing. */
export const commentActionSchema = z.discriminatedUnion("type", [
  newThreadSchema.extend({ type: z.literal("create") }),
  newReplySchema.extend({ type: z.literal("reply"), threadId: idSchema }),
  newReplySchema.extend({ type: z.literal("edit") }),
  z.object({ type: z.literal("resolve"), id: idSchema, isResolved: z.boolean() }),
  z.object({ type: z.literal("delete"), id: idSchema }),
  z.object({ type: z.literal("read"), id: idSchema }),
]);

export type CommentAction = z.infer<typeof commentActionSchema>;
