CREATE TABLE "image_readings" (
	"image_key" text PRIMARY KEY NOT NULL,
	"reading" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hotspots" ADD COLUMN "label" text;--> statement-breakpoint
ALTER TABLE "screens" ADD COLUMN "dismissed_suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "screens" ADD COLUMN "recognized_name" text;--> statement-breakpoint
ALTER TABLE "image_readings" ADD CONSTRAINT "image_readings_image_key_images_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."images"("key") ON DELETE cascade ON UPDATE no action;