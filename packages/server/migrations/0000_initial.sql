CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"verb" text NOT NULL,
	"object_type" text NOT NULL,
	"object_id" uuid NOT NULL,
	"object_name" text NOT NULL,
	"object_count" integer DEFAULT 1 NOT NULL,
	"member_user_id" uuid,
	"project_id" uuid,
	"fields" text[] DEFAULT '{}' NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"burst_key" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "auth_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_attempts" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"provider_id" text NOT NULL,
	"state" text NOT NULL,
	"nonce" text NOT NULL,
	"code_verifier" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "social_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "unconfirmed_identities" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"org_id" uuid NOT NULL,
	"scope_kind" text NOT NULL,
	"scope_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"rows" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "changes_org_id_scope_kind_scope_id_version_pk" PRIMARY KEY("org_id","scope_kind","scope_id","version")
);
--> statement-breakpoint
CREATE TABLE "endpoints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"method" text NOT NULL,
	"path" text NOT NULL,
	"server" text NOT NULL,
	"summary" text NOT NULL,
	"tag" text NOT NULL,
	"headers" jsonb NOT NULL,
	"params" jsonb NOT NULL,
	"body_example" text NOT NULL,
	"response_example" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "environments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"variables" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "field_stamps" (
	"org_id" uuid NOT NULL,
	"row_id" uuid NOT NULL,
	"field" text NOT NULL,
	"version" integer NOT NULL,
	"client_id" text NOT NULL,
	CONSTRAINT "field_stamps_org_id_row_id_field_pk" PRIMARY KEY("org_id","row_id","field")
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "hotspots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"screen_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"w" double precision NOT NULL,
	"h" double precision NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid,
	"url" text,
	"transition" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"keep_scroll" boolean NOT NULL,
	"is_overlay" boolean NOT NULL,
	"shared_id" uuid,
	"anchor" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"endpoint_id" uuid NOT NULL,
	"screen_id" uuid NOT NULL,
	"hotspot_id" uuid,
	"sequence" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"org_id" uuid NOT NULL,
	"folder_id" uuid,
	"name" text NOT NULL,
	"start_screen_id" uuid,
	"viewport" text,
	"updated_at" timestamp with time zone NOT NULL,
	"screen_count" integer NOT NULL,
	"cover_images" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"outcome" jsonb NOT NULL,
	CONSTRAINT "receipts_user_id_idempotency_key_pk" PRIMARY KEY("user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "screens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"section_id" uuid,
	"name" text NOT NULL,
	"source_name" text,
	"image_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text,
	"image_hash" text,
	"order" integer NOT NULL,
	"header_px" integer NOT NULL,
	"footer_px" integer NOT NULL,
	"timer_ms" integer,
	"timer_target_id" uuid,
	"is_loading" boolean NOT NULL,
	"is_resized" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp with time zone,
	"project_id" uuid NOT NULL,
	"title" text NOT NULL,
	"task" text NOT NULL,
	"start_screen_id" uuid,
	"goal_screen_id" uuid,
	"voice_enabled" boolean NOT NULL,
	"show_hints" boolean NOT NULL,
	"status" text NOT NULL,
	"link_token" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tests_link_token_unique" UNIQUE("link_token")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"key" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text NOT NULL,
	"image_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_avif_requested" boolean DEFAULT false NOT NULL,
	"unreferenced_since" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "deleted_orgs" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_email" text,
	"inviter_id" uuid,
	"invited_at" timestamp with time zone DEFAULT now() NOT NULL,
	"has_delivery_failed" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orgs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"document_version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"link_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"last_attempt_at" timestamp with time zone NOT NULL,
	CONSTRAINT "password_attempts_link_id_address_hash_pk" PRIMARY KEY("link_id","address_hash")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"project_id" uuid NOT NULL,
	"token" text NOT NULL,
	"password_hash" text,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "share_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "audio_clips" (
	"session_id" uuid NOT NULL,
	"key" text NOT NULL,
	"format" text NOT NULL,
	"t" integer NOT NULL,
	"duration_ms" integer NOT NULL,
	"byte_count" integer NOT NULL,
	"levels" json NOT NULL,
	CONSTRAINT "audio_clips_session_id_key_pk" PRIMARY KEY("session_id","key")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"test_id" uuid NOT NULL,
	"prototype" json NOT NULL,
	"started_session_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "publications_test_id_pk" PRIMARY KEY("test_id")
);
--> statement-breakpoint
CREATE TABLE "session_events" (
	"session_id" uuid NOT NULL,
	"test_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"t" integer NOT NULL,
	"type" text NOT NULL,
	"screen_id" uuid NOT NULL,
	"x" double precision,
	"y" double precision,
	"hotspot_id" uuid,
	"cause" text,
	"is_miss" boolean NOT NULL,
	"is_first_tap" boolean NOT NULL,
	CONSTRAINT "session_events_session_id_seq_pk" PRIMARY KEY("session_id","seq")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"test_id" uuid NOT NULL,
	"participant_number" integer NOT NULL,
	"tester_label" text NOT NULL,
	"token_hash" text NOT NULL,
	"consent_voice" boolean NOT NULL,
	"viewport" json,
	"started_at" timestamp with time zone NOT NULL,
	"present_until" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"end_reason" text,
	"elapsed_ms" integer DEFAULT 0 NOT NULL,
	"event_count" integer DEFAULT 0 NOT NULL,
	"visits" json NOT NULL,
	"goal_route" text,
	"audio_key" text,
	"audio_byte_count" integer DEFAULT 0 NOT NULL,
	"audio_clip_count" integer DEFAULT 0 NOT NULL,
	"is_audio_deleted" boolean DEFAULT false NOT NULL,
	"is_excluded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "test_images" (
	"test_id" uuid NOT NULL,
	"image_key" text NOT NULL,
	CONSTRAINT "test_images_test_id_image_key_pk" PRIMARY KEY("test_id","image_key")
);
--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_member_user_id_users_id_fk" FOREIGN KEY ("member_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "changes" ADD CONSTRAINT "changes_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "endpoints" ADD CONSTRAINT "endpoints_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "environments" ADD CONSTRAINT "environments_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_stamps" ADD CONSTRAINT "field_stamps_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hotspots" ADD CONSTRAINT "hotspots_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hotspots" ADD CONSTRAINT "hotspots_screen_id_screens_id_fk" FOREIGN KEY ("screen_id") REFERENCES "public"."screens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_endpoint_id_endpoints_id_fk" FOREIGN KEY ("endpoint_id") REFERENCES "public"."endpoints"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_screen_id_screens_id_fk" FOREIGN KEY ("screen_id") REFERENCES "public"."screens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screens" ADD CONSTRAINT "screens_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tests" ADD CONSTRAINT "tests_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_orgs_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."orgs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_attempts" ADD CONSTRAINT "password_attempts_link_id_share_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."share_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audio_clips" ADD CONSTRAINT "audio_clips_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_events" ADD CONSTRAINT "session_events_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_images" ADD CONSTRAINT "test_images_test_id_tests_id_fk" FOREIGN KEY ("test_id") REFERENCES "public"."tests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_events_org_id_at_sequence_index" ON "activity_events" USING btree ("org_id","at","sequence");--> statement-breakpoint
CREATE INDEX "activity_events_actor_id_burst_key_at_index" ON "activity_events" USING btree ("actor_id","burst_key","at");--> statement-breakpoint
CREATE INDEX "activity_events_member_user_id_index" ON "activity_events" USING btree ("member_user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "endpoints_project_id_index" ON "endpoints" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "environments_project_id_index" ON "environments" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "folders_org_id_index" ON "folders" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "hotspots_project_id_index" ON "hotspots" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "hotspots_screen_id_index" ON "hotspots" USING btree ("screen_id");--> statement-breakpoint
CREATE INDEX "pins_project_id_index" ON "pins" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "pins_endpoint_id_index" ON "pins" USING btree ("endpoint_id");--> statement-breakpoint
CREATE INDEX "pins_screen_id_index" ON "pins" USING btree ("screen_id");--> statement-breakpoint
CREATE INDEX "projects_org_id_index" ON "projects" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "screens_project_id_index" ON "screens" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "screens_image_key_index" ON "screens" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "sections_project_id_index" ON "sections" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "tests_project_id_index" ON "tests" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "images_org_id_index" ON "images" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_org_id_user_id_index" ON "memberships" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_invited_email_org_id_index" ON "memberships" USING btree ("invited_email","org_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "share_links_project_id_index" ON "share_links" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "session_events_test_id_screen_id_index" ON "session_events" USING btree ("test_id","screen_id") WHERE type = 'tap';--> statement-breakpoint
CREATE INDEX "sessions_test_id_participant_number_index" ON "sessions" USING btree ("test_id","participant_number");--> statement-breakpoint
CREATE INDEX "test_images_image_key_index" ON "test_images" USING btree ("image_key");