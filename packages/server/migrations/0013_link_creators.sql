-- Release 1.0.0 recorded a link's creator only in Activity.
UPDATE "share_links" SET "creator_id" = "users"."id"
FROM "activity_events" JOIN "users" ON "users"."id" = "activity_events"."actor_id"
WHERE "activity_events"."object_type" = 'share-link' AND "activity_events"."verb" = 'created'
  AND "activity_events"."object_id" = "share_links"."id";
