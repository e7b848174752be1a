CREATE TABLE "snapshot_rows" (
	"sequence" bigserial PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"start_version" integer NOT NULL,
	"end_version" integer,
	"entity" text NOT NULL,
	"row_id" uuid NOT NULL,
	"screen_id" uuid,
	"image_key" text,
	"row" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid NOT NULL,
	"document_version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigserial NOT NULL,
	"project_id" uuid NOT NULL,
	"snapshot_id" uuid NOT NULL,
	"name" text,
	"reason" text NOT NULL,
	"author_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"screen_count" integer NOT NULL,
	"changes" jsonb NOT NULL,
	"preview_screen_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "projects" ADD COLUMN "deleted_start_screen_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "snapshot_id" uuid;--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "screen_ids" uuid[];--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "section_ids" uuid[];--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "viewport" json;--> statement-breakpoint
ALTER TABLE "snapshot_rows" ADD CONSTRAINT "snapshot_rows_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshots" ADD CONSTRAINT "snapshots_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "snapshot_rows_project_id_row_id_index" ON "snapshot_rows" USING btree ("project_id","row_id");--> statement-breakpoint
CREATE INDEX "snapshot_rows_image_key_index" ON "snapshot_rows" USING btree ("image_key") WHERE image_key is not null;--> statement-breakpoint
CREATE INDEX "snapshots_project_id_document_version_index" ON "snapshots" USING btree ("project_id","document_version");--> statement-breakpoint
CREATE INDEX "versions_project_id_sequence_index" ON "versions" USING btree ("project_id","sequence");--> statement-breakpoint
CREATE INDEX "versions_snapshot_id_index" ON "versions" USING btree ("snapshot_id");--> statement-breakpoint
CREATE INDEX "versions_author_id_index" ON "versions" USING btree ("author_id");--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "publications_snapshot_id_index" ON "publications" USING btree ("snapshot_id");--> statement-breakpoint
-- Each published test's prototype becomes a snapshot of its own, at a negative document version.
CREATE TEMPORARY TABLE "migrated_tests" AS
SELECT p."test_id", p."prototype", t."project_id", gen_random_uuid() AS "snapshot_id",
	-(row_number() OVER (PARTITION BY t."project_id"))::integer AS "document_version"
FROM "publications" p JOIN "tests" t ON t."id" = p."test_id";--> statement-breakpoint
CREATE TEMPORARY TABLE "migrated_screens" AS
SELECT "test_id", "project_id", "document_version", "screen", "screen_order",
	("screen" ->> 'id')::uuid AS "screen_id",
	overlay(overlay(md5("test_id" || ("screen" ->> 'sectionName')) placing '3' from 13) placing '8' from 17)::uuid AS "section_id"
FROM "migrated_tests", json_array_elements("prototype" -> 'screens') WITH ORDINALITY AS s("screen", "screen_order");--> statement-breakpoint
INSERT INTO "snapshots" ("id", "project_id", "document_version")
SELECT "snapshot_id", "project_id", "document_version" FROM "migrated_tests";--> statement-breakpoint
INSERT INTO "snapshot_rows" ("project_id", "start_version", "end_version", "entity", "row_id", "row")
SELECT "project_id", "document_version", "document_version" + 1, 'project', "project_id", json_build_object(
	'id', "project_id", 'version', 0, 'deletedAt', null, 'orgId', p."org_id",
	'name', "prototype" -> 'name', 'startScreenId', "prototype" -> 'startScreenId',
	'viewport', "prototype" -> 'viewport' -> 'kind', 'screenCount', json_array_length("prototype" -> 'screens'),
	'updatedAt', to_char(p."updated_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
FROM "migrated_tests" JOIN "projects" p ON p."id" = "project_id";--> statement-breakpoint
INSERT INTO "snapshot_rows" ("project_id", "start_version", "end_version", "entity", "row_id", "row")
SELECT "project_id", "document_version", "document_version" + 1, 'section', "section_id", json_build_object(
	'id', "section_id", 'version', 0, 'deletedAt', null, 'projectId', "project_id",
	'name', min("screen" ->> 'sectionName'), 'order', min("screen_order"))
FROM "migrated_screens" WHERE "section_id" IS NOT NULL
GROUP BY "project_id", "document_version", "section_id";--> statement-breakpoint
INSERT INTO "snapshot_rows" ("project_id", "start_version", "end_version", "entity", "row_id", "screen_id", "image_key", "row")
SELECT "project_id", "document_version", "document_version" + 1, 'screen', "screen_id", "screen_id", "screen" ->> 'imageKey',
	(("screen"::jsonb - 'sectionName' - 'timer' - 'hotspots') || jsonb_build_object(
		'version', 0, 'deletedAt', null, 'projectId', "project_id", 'sectionId', "section_id", 'order', "screen_order",
		'timerMs', "screen" -> 'timer' -> 'durationMs', 'timerTargetId', "screen" -> 'timer' -> 'targetId'))::json
FROM "migrated_screens";--> statement-breakpoint
INSERT INTO "snapshot_rows" ("project_id", "start_version", "end_version", "entity", "row_id", "screen_id", "row")
SELECT "project_id", "document_version", "document_version" + 1, 'hotspot', ("hotspot" ->> 'id')::uuid, "screen_id",
	(("hotspot"::jsonb - 'target' - 'isShared') || jsonb_build_object(
		'version', 0, 'deletedAt', null, 'projectId', "project_id", 'screenId', "screen_id",
		'targetType', "hotspot" -> 'target' -> 'type', 'targetId', "hotspot" -> 'target' -> 'screenId',
		'url', "hotspot" -> 'target' -> 'url',
		'sharedId', CASE WHEN ("hotspot" ->> 'isShared')::boolean THEN "hotspot" ->> 'id' END))::json
FROM "migrated_screens", json_array_elements("screen" -> 'hotspots') WITH ORDINALITY AS h("hotspot", "hotspot_order")
ORDER BY "hotspot_order";--> statement-breakpoint
UPDATE "publications" p
SET "snapshot_id" = t."snapshot_id", "viewport" = t."prototype" -> 'viewport',
	"screen_ids" = s."screen_ids", "section_ids" = s."section_ids"
FROM "migrated_tests" t JOIN (
	SELECT "test_id", array_agg("screen_id" ORDER BY "screen_order") AS "screen_ids",
		array_remove(array_agg(DISTINCT "section_id"), null) AS "section_ids"
	FROM "migrated_screens" GROUP BY "test_id"
) s USING ("test_id")
WHERE t."test_id" = p."test_id";--> statement-breakpoint
DROP TABLE "migrated_screens", "migrated_tests";--> statement-breakpoint
ALTER TABLE "publications" ALTER COLUMN "snapshot_id" SET NOT NULL, ALTER COLUMN "screen_ids" SET NOT NULL,
	ALTER COLUMN "section_ids" SET NOT NULL, ALTER COLUMN "viewport" SET NOT NULL;
