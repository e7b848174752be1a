import { createListSchema } from "../collections";
import { sectionEntity } from "../entities/section";
import { idSchema, nameSchema, timestampSchema, versionSchema } from "../fields";
import { createPageSchema, defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

export const SHARE_LIMITS = {
  passwordLength: { min: 4, max: 64 },
  attemptCount: 5,
  lockoutSeconds: 60,
  activeLinksPerProject: 50,
} as const;

const UNLOCK_BODY_BYTES = 4096;

function hasPasswordLength(password: string): boolean {
  const { min, max } = SHARE_LIMITS.passwordLength;
  const { length } = [...password];
  return length >= min && length <= max;
}

/** Keyboards differ in how they encode an accented letter, so passwords are compared in NFC. */
const passwordTextSchema = z.string("Enter a password").normalize("NFC");

/** Spaces around a password are invisible to whoever passes it on, so they are dropped. */
export const linkPasswordSchema = passwordTextSchema
  .trim()
  .refine(hasPasswordLength, "Use 4 to 64 characters");

const shareLinkSchema = z.object({
  id: idSchema,
  version: versionSchema,
  projectId: idSchema,
  token: z.string(),
  url: z.string(),
  hasPassword: z.boolean(),
  revoked: z.boolean(),
  createdAt: timestampSchema,
  /** Null, like `creatorName`, once the creator's data has been deleted. */
  creatorId: idSchema.nullable().default(null),
  creatorName: z.string().nullable().default(null),
  name: z.string().nullable().default(null),
  startScreenId: idSchema.nullable().default(null),
  /** Null for every screen. */
  sectionIds: z.array(idSchema).nullable().default(null),
  versionId: idSchema.nullable().default(null),
  expiresAt: timestampSchema.nullable().default(null),
  commentsEnabled: z.boolean().default(false),
});

export type ShareLink = z.infer<typeof shareLinkSchema>;

/** Null gives an option its default again. */
const linkOptionsSchema = z.object({
  password: linkPasswordSchema.nullish(),
  name: nameSchema.nullish(),
  startScreenId: idSchema.nullish(),
  sectionIds: createListSchema(idSchema, sectionEntity.maxRowCount)
    .refine((sectionIds) => sectionIds.length > 0, "Choose at least one section")
    .nullish(),
  versionId: idSchema.nullish(),
  expiresAt: z.iso
    .datetime({ offset: true, abort: true, error: "Give a time such as 2030-01-31T18:00:00Z" })
    .overwrite((text) => new Date(text).toISOString())
    .nullish(),
  commentsEnabled: z.boolean().optional(),
});

export type LinkOptions = z.infer<typeof linkOptionsSchema>;

export function getShareLinksQueryKey(projectId: string): string[] {
  return ["share-links", projectId];
}

export const listShareLinksRoute = defineRoute({
  method: "GET",
  path: "/projects/:id/share-links",
  summary: "List a project's active share links",
  params: idParamsSchema,
  response: createPageSchema(shareLinkSchema),
});

export const createShareLinkRoute = defineRoute({
  method: "POST",
  path: "/share-links",
  summary: "Create a share link. By default it plays the latest of every screen, with no comments.",
  body: linkOptionsSchema.extend({ id: idSchema.optional(), projectId: idSchema }),
  response: shareLinkSchema,
  status: 201,
});

export const updateShareLinkRoute = defineRoute({
  method: "PATCH",
  path: "/share-links/:id",
  summary: "Change the given options of a link. Visitors must enter a new password again.",
  params: idParamsSchema,
  body: linkOptionsSchema.refine(
    (options) => Object.keys(options).length > 0,
    "Give an option to change",
  ),
  response: shareLinkSchema,
});

export const revokeShareLinkRoute = defineRoute({
  method: "DELETE",
  path: "/share-links/:id",
  summary: "Revoke a share link",
  params: idParamsSchema,
  response: shareLinkSchema,
});

const tokenParamsSchema = z.object({ token: z.string() });

export const getLinkPageRoute = defineRoute({
  method: "GET",
  path: "/s/:token",
  summary: "Open the browser player, at the screen with the id `screen` if the link serves it",
  params: tokenParamsSchema,
  query: z.object({ screen: z.string().catch("").optional() }),
  responseType: "text/html",
});

export const unlockLinkRoute = defineRoute({
  method: "POST",
  path: "/s/:token/unlock",
  summary: "Check a link's password, and set the cookie that opens the link",
  params: tokenParamsSchema,
  body: z.object({ password: passwordTextSchema }),
  response: z.object({ unlocked: z.literal(true) }),
  maxBodyBytes: UNLOCK_BODY_BYTES,
});

export const getLinkPrototypeRoute = defineRoute({
  method: "GET",
  path: "/s/:token/prototype",
  summary:
    "Read a link's prototype. Its version identifies its content. Answers 204 when it is still at knownVersion.",
  params: tokenParamsSchema,
  query: z.object({ knownVersion: z.coerce.number().optional() }),
  response: z.object({ version: versionSchema, prototype: z.unknown() }).optional(),
});

export const getLinkEventsRoute = defineRoute({
  method: "GET",
  path: "/s/:token/events",
  summary: "Follow a link as server-sent events: its prototype's version, and the end of access",
  params: tokenParamsSchema,
  responseType: "text/event-stream",
});

export const getLinkImageRoute = defineRoute({
  method: "GET",
  path: "/s/:token/media/:key/:name",
  summary: "Read a rendition of one of a link's screens",
  params: tokenParamsSchema.extend({ key: z.string(), name: z.string() }),
  responseType: "image/webp",
});

export const getPlayerAssetRoute = defineRoute({
  method: "GET",
  path: "/player/:name",
  summary: "Read a script or font of the public pages",
  params: z.object({ name: z.string() }),
  responseType: "application/octet-stream",
});
