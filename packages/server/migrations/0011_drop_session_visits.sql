ALTER TABLE "sessions" DROP COLUMN "visits";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "goal_route";