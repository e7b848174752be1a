DROP TABLE "test_images" CASCADE;--> statement-breakpoint
ALTER TABLE "publications" DROP COLUMN "prototype";