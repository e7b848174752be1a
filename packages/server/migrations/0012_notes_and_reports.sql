CREATE TABLE "session_notes" (
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"t" integer NOT NULL,
	"step_index" integer NOT NULL,
	"screen_id" uuid,
	"text" text NOT NULL,
	"is_in_report" boolean NOT NULL,
	CONSTRAINT "session_notes_session_id_id_pk" PRIMARY KEY("session_id","id")
);
--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "report_token" text;--> statement-breakpoint
ALTER TABLE "session_answers" ADD COLUMN "is_in_report" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "session_notes" ADD CONSTRAINT "session_notes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_report_token_unique" UNIQUE("report_token");