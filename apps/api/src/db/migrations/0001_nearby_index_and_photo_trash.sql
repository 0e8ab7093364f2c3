-- Holds every column that Nearby filters on, so that a walk over the cells never reads the table.
CREATE INDEX "dogs_nearby" ON "dogs" ("cell", "id")
  INCLUDE ("owner_id", "size", "walk_pace", "walk_length", "tag_keys", "tags")
  WHERE NOT "hidden" AND "owner_status" = 'active';
--> statement-breakpoint
CREATE FUNCTION "trash_photo_files"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "photo_trash" ("object_key", "due_at") VALUES (OLD."object_key", 'epoch') ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "photos_leave_no_files" AFTER DELETE ON "photos"
  FOR EACH ROW EXECUTE FUNCTION "trash_photo_files"();
