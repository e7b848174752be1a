import type { Rows } from "@taptrail/protocol/changes";
import { HTTP_METHODS, type Endpoint } from "@taptrail/protocol/entities/endpoint";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { ImportState } from "@taptrail/protocol/entities/import-state";
import type { Screen, ScreenImage } from "@taptrail/protocol/entities/screen";
import type { ErrorBody } from "@taptrail/protocol/errors";
import { OVERLAY_KINDS, TARGET_TYPES, TRIGGERS } from "@taptrail/protocol/interactions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import { TRANSITIONS } from "@taptrail/protocol/transitions";
import { VIEWPORT_KINDS } from "@taptrail/protocol/viewports";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../auth/tables";
import { isoTimestamp } from "../database/columns";
import { orgs } from "../orgs/tables";

const CASCADE = { onDelete: "cascade" } as const;

const orgId = uuid()
  .notNull()
  .references(() => orgs.id, CASCADE);

const rowColumns = {
  id: uuid().primaryKey(),
  version: integer().notNull(),
  deletedAt: isoTimestamp(),
};

export const folders = pgTable(
  "folders",
  { ...rowColumns, orgId, name: text().notNull(), parentId: uuid() },
  (table) => [index().on(table.orgId)],
);

export const projects = pgTable(
  "projects",
  {
    ...rowColumns,
    orgId,
    folderId: uuid(),
    name: text().notNull(),
    startScreenId: uuid(),
    deletedStartScreenIds: jsonb().$type<string[]>().notNull().default([]),
    viewport: text({ enum: VIEWPORT_KINDS }),
    updatedAt: isoTimestamp().notNull(),
    screenCount: integer().notNull(),
    coverImages: jsonb().$type<ScreenImage[]>().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

const projectRowColumns = {
  ...rowColumns,
  projectId: uuid()
    .notNull()
    .references(() => projects.id, CASCADE),
};

export const sections = pgTable(
  "sections",
  { ...projectRowColumns, name: text().notNull(), order: integer().notNull() },
  (table) => [index().on(table.projectId)],
);

export const screens = pgTable(
  "screens",
  {
    ...projectRowColumns,
    sectionId: uuid(),
    name: text().notNull(),
    sourceName: text(),
    sourcePaths: jsonb().$type<string[]>().notNull().default([]),
    imageKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text(),
    imageHash: text(),
    order: integer().notNull(),
    headerPx: integer().notNull(),
    footerPx: integer().notNull(),
    barOrigin: jsonb().$type<Screen["barOrigin"]>(),
    timerMs: integer(),
    timerTargetId: uuid(),
    isLoading: boolean().notNull(),
    isResized: boolean().notNull(),
    isAnalyzing: boolean().notNull().default(false),
    dismissedSuggestions: jsonb().$type<string[]>().notNull().default([]),
    recognizedName: text(),
  },
  (table) => [index().on(table.projectId), index().on(table.imageKey)],
);

const screenId = uuid()
  .notNull()
  .references(() => screens.id, CASCADE);

export const hotspots = pgTable(
  "hotspots",
  {
    ...projectRowColumns,
    screenId,
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    w: doublePrecision().notNull(),
    h: doublePrecision().notNull(),
    trigger: text({ enum: TRIGGERS }).notNull().default("tap"),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid(),
    url: text(),
    transition: text({ enum: TRANSITIONS }).notNull(),
    durationMs: integer().notNull(),
    keepScroll: boolean().notNull(),
    isOverlay: boolean().notNull(),
    overlayKind: text({ enum: OVERLAY_KINDS }).notNull().default("full"),
    overlayOffsetX: doublePrecision().notNull().default(0),
    overlayOffsetY: doublePrecision().notNull().default(0),
    keepInView: boolean().notNull().default(false),
    sharedId: uuid(),
    anchor: text({ enum: ["top", "bottom"] }).notNull(),
    needsCheck: boolean().notNull().default(false),
    origin: jsonb().$type<Hotspot["origin"]>(),
    label: text(),
  },
  (table) => [
    index().on(table.projectId),
    index().on(table.screenId),
    index("hotspots_origin_image_key_index").on(sql`(${table.origin} ->> 'imageKey')`),
  ],
);

export const tests = pgTable(
  "tests",
  {
    ...projectRowColumns,
    title: text().notNull(),
    task: text().notNull(),
    startScreenId: uuid(),
    goalScreenId: uuid(),
    voiceEnabled: boolean().notNull(),
    showHints: boolean().notNull(),
    announcesSuccess: boolean().notNull().default(true),
    finishUrl: text(),
    steps: jsonb().$type<TestStep[]>().notNull().default([]),
    firstRoundId: uuid(),
    round: integer().notNull().default(1),
    publishedAt: isoTimestamp(),
    status: text({ enum: ["draft", "live", "closed"] }).notNull(),
    linkToken: text().unique("tests_link_token_unique"),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.projectId)],
);

export const endpoints = pgTable(
  "endpoints",
  {
    ...projectRowColumns,
    method: text({ enum: HTTP_METHODS }).notNull(),
    path: text().notNull(),
    server: text().notNull(),
    summary: text().notNull(),
    tag: text().notNull(),
    headers: jsonb().$type<Endpoint["headers"]>().notNull(),
    params: jsonb().$type<Endpoint["params"]>().notNull(),
    bodyExample: text().notNull(),
    responseExample: text().notNull(),
    responseStatus: text().notNull().default(""),
    otherResponses: jsonb().$type<Endpoint["otherResponses"]>().notNull().default([]),
    description: text().notNull().default(""),
    isDeprecated: boolean().notNull().default(false),
    importState: jsonb().$type<ImportState>(),
  },
  (table) => [index().on(table.projectId)],
);

export const pins = pgTable(
  "pins",
  {
    ...projectRowColumns,
    endpointId: uuid()
      .notNull()
      .references(() => endpoints.id, CASCADE),
    screenId,
    hotspotId: uuid(),
    sequence: integer().notNull(),
  },
  (table) => [
    index().on(table.projectId),
    index().on(table.endpointId),
    index().on(table.screenId),
  ],
);

export const environments = pgTable(
  "environments",
  // json keeps the variables in the order typed; jsonb would sort them.
  {
    ...projectRowColumns,
    name: text().notNull(),
    variables: json().$type<Record<string, string>>().notNull(),
    secretKeys: jsonb().$type<string[]>().notNull().default([]),
    importState: jsonb().$type<ImportState>(),
  },
  (table) => [index().on(table.projectId)],
);

/** What each write to an environment replaced. It shows what the author of an older map changed. */
export const variableRevisions = pgTable(
  "variable_revisions",
  {
    environmentId: uuid()
      .notNull()
      .references(() => environments.id, CASCADE),
    version: integer().notNull(),
    clientId: text().notNull(),
    /** A hash of the previous value by variable name, or null for a variable that was added. */
    replacedHashes: jsonb().$type<Record<string, string | null>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.environmentId, table.version] })],
);

/** The change log: the rows written by each version of each document. */
export const changes = pgTable(
  "changes",
  {
    orgId,
    scopeKind: text({ enum: ["org", "project"] }).notNull(),
    scopeId: uuid().notNull(),
    version: integer().notNull(),
    rows: json().$type<Rows>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.scopeKind, table.scopeId, table.version] }),
  ],
);

/** The outcome of each Idempotency-Key: the version that it produced, or its refusal. */
export const receipts = pgTable(
  "receipts",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    idempotencyKey: text().notNull(),
    clientId: text().notNull().default(""),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
    outcome: jsonb()
      .$type<{ scopeId: string; version: number } | { refusal: ErrorBody }>()
      .notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.idempotencyKey] })],
);

export const fieldStamps = pgTable(
  "field_stamps",
  {
    orgId,
    rowId: uuid().notNull(),
    field: text().notNull(),
    version: integer().notNull(),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.rowId, table.field] })],
);
