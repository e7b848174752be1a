CREATE TABLE "variable_revisions" (
	"environment_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"client_id" text NOT NULL,
	"replaced_hashes" jsonb NOT NULL,
	CONSTRAINT "variable_revisions_environment_id_version_pk" PRIMARY KEY("environment_id","version")
);
--> statement-breakpoint
CREATE TABLE "data_migrations" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "endpoints" ADD COLUMN "response_status" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "endpoints" ADD COLUMN "other_responses" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "endpoints" ADD COLUMN "description" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "endpoints" ADD COLUMN "is_deprecated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "endpoints" ADD COLUMN "import_state" jsonb;--> statement-breakpoint
ALTER TABLE "environments" ADD COLUMN "secret_keys" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "environments" ADD COLUMN "import_state" jsonb;--> statement-breakpoint
ALTER TABLE "variable_revisions" ADD CONSTRAINT "variable_revisions_environment_id_environments_id_fk" FOREIGN KEY ("environment_id") REFERENCES "public"."environments"("id") ON DELETE cascade ON UPDATE no action;