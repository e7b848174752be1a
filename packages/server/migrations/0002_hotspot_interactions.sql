ALTER TABLE "hotspots" ADD COLUMN "trigger" text DEFAULT 'tap' NOT NULL;--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "overlay_kind" text DEFAULT 'full' NOT NULL;--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "overlay_offset_x" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "overlay_offset_y" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "keep_in_view" boolean DEFAULT false NOT NULL;