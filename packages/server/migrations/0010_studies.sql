CREATE TABLE "session_answers" (
	"session_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"step_index" integer NOT NULL,
	"kind" text NOT NULL,
	"start_t" integer NOT NULL,
	"end_t" integer NOT NULL,
	"rating" integer,
	"choice_indexes" integer[] NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "session_answers_session_id_step_index_kind_pk" PRIMARY KEY("session_id","step_index","kind")
);
--> statement-breakpoint
CREATE TABLE "task_attempts" (
	"session_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"step_index" integer NOT NULL,
	"start_t" integer NOT NULL,
	"end_t" integer,
	"end_reason" text,
	"hint_t" integer,
	"visits" json NOT NULL,
	"goal_route" text,
	CONSTRAINT "task_attempts_session_id_step_index_pk" PRIMARY KEY("session_id","step_index")
);
--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "announces_success" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "finish_url" text;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "steps" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "first_round_id" uuid;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "round" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "tests" ADD COLUMN "published_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "session_events" ADD COLUMN "step_index" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "viewports" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "session_answers" ADD CONSTRAINT "session_answers_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attempts" ADD CONSTRAINT "task_attempts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "session_answers_test_id_step_index_index" ON "session_answers" USING btree ("test_id","step_index");--> statement-breakpoint
CREATE INDEX "task_attempts_test_id_step_index_index" ON "task_attempts" USING btree ("test_id","step_index");--> statement-breakpoint
-- Each test becomes one task, and each session one attempt at it.
UPDATE "tests" SET
	"steps" = jsonb_build_array(jsonb_build_object(
		'id', "id", 'type', 'task', 'text', "task", 'name', '', 'startScreenId', "start_screen_id",
		'goalScreenIds', array_remove(ARRAY["goal_screen_id"], null), 'asksEase', false)),
	"published_at" = CASE WHEN "status" <> 'draft' THEN "created_at" END;--> statement-breakpoint
UPDATE "tests" t SET "published_at" = e."at"
FROM "activity_events" e WHERE e."object_id" = t."id" AND e."verb" = 'published';--> statement-breakpoint
INSERT INTO "task_attempts" ("session_id", "test_id", "step_index", "start_t", "end_t", "end_reason", "hint_t", "visits", "goal_route")
SELECT s."id", s."test_id", 0, 0, CASE WHEN s."end_reason" IS NOT NULL THEN s."elapsed_ms" END, s."end_reason",
	(SELECT min(e."t") FROM "session_events" e WHERE e."session_id" = s."id" AND e."is_miss" AND t."show_hints"),
	s."visits", s."goal_route"
FROM "sessions" s JOIN "tests" t ON t."id" = s."test_id";
