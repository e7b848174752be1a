import { roleSchema } from "./accounts";
import { ENTITY_NAMES } from "./entities/registry";
import { idSchema, timestampSchema } from "./fields";
import * as z from "./zod";

const verbSchema = z.enum([
  "created",
  "updated",
  "deleted",
  "restored",
  "conflict",
  // A share link.
  "revoked",
  "password-set",
  "password-removed",
  // A test.
  "published",
  "closed",
  "session-deleted",
  // Endpoints, with the project as the object.
  "imported",
  // Screens, with the project as the object.
  "version-restored",
  // A new thread, with its screen as the object.
  "commented",
  "visitor-commented",
  // A membership.
  "invited",
  "withdrawn",
  "declined",
  "joined",
  "role-changed",
  "removed",
  "left",
]);

/** An edit to a hotspot is recorded against its screen, and one to a pin against its endpoint. */
const objectTypeSchema = z.enum([
  "org",
  "membership",
  "folder",
  "project",
  "section",
  "screen",
  "share-link",
  "test",
  "endpoint",
  "environment",
]);

const fieldValuesSchema = z.record(z.string(), z.unknown());

const conflictSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  /** A field group's name. */
  field: z.string(),
  overwrittenValue: fieldValuesSchema,
  newValue: fieldValuesSchema,
  /** The names, at the time, of the rows whose ids appear in the two values. */
  namesById: z.record(z.string(), z.string()),
});

const detailsSchema = z
  .object({
    previousName: z.string(),
    role: roleSchema,
    endpointCount: z.int(),
    /** The version that was saved before the event. Absent once that version is gone. */
    versionId: idSchema,
    threadId: idSchema,
    /** On a test's `updated` event: true when its report was shared, and false when it was revoked. */
    isReportShared: z.boolean(),
    conflict: conflictSchema,
  })
  .partial();

export const activityEventSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Null, like `actorName`, once the actor's data has been deleted, for a visitor, and for `declined`. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  verb: verbSchema,
  objectType: objectTypeSchema,
  objectId: idSchema,
  /** Empty when the object has no name, or is a person whose data has been deleted. */
  objectName: z.string(),
  /** More than 1 when the event also covers other objects of the same type. */
  objectCount: z.int(),
  /** False once the object, or its project, has been deleted. */
  isObjectAvailable: z.boolean(),
  /** The field groups that an `updated` event changed. */
  fields: z.array(z.string()),
  details: detailsSchema,
  project: z.object({ id: idSchema, name: z.string(), isAvailable: z.boolean() }).nullable(),
  /** The time of the last edit of a burst. */
  at: timestampSchema,
});

export type ActivityEvent = z.infer<typeof activityEventSchema>;
export type ActivityVerb = ActivityEvent["verb"];
export type ActivityObjectType = ActivityEvent["objectType"];
export type ActivityDetails = ActivityEvent["details"];
export type ActivityConflict = z.infer<typeof conflictSchema>;
