ALTER TABLE "hotspots" ADD COLUMN "needs_check" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "origin" jsonb;--> statement-breakpoint
ALTER TABLE "screens" ADD COLUMN "source_paths" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "screens" ADD COLUMN "bar_origin" jsonb;--> statement-breakpoint
ALTER TABLE "screens" ADD COLUMN "is_analyzing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "hotspots_origin_image_key_index" ON "hotspots" USING btree (("origin" ->> 'imageKey'));