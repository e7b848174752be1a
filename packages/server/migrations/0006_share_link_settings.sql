ALTER TABLE "share_links" ADD COLUMN "creator_id" uuid;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "start_screen_id" uuid;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "section_ids" uuid[];--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "version_id" uuid;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "comments_enabled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "share_links_creator_id_index" ON "share_links" USING btree ("creator_id");