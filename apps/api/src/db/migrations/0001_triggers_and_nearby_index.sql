CREATE FUNCTION "trash_photo_files"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "photo_trash" ("object_key", "due_at") VALUES (OLD."object_key", 'epoch') ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "photos_leave_no_files" AFTER DELETE ON "photos"
  FOR EACH ROW EXECUTE FUNCTION "trash_photo_files"();
--> statement-breakpoint
CREATE FUNCTION "refuse_early_request"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM "friend_requests"
    WHERE "from_user_id" = NEW."from_user_id" AND "to_user_id" = NEW."to_user_id"
      AND "id" <> NEW."id" AND "ask_again_at" > NEW."created_at"
  ) THEN
    RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'The sender must wait before asking again';
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- After the insert, which by then has waited on the pending index for any answer that was under way.
CREATE TRIGGER "requests_wait_their_turn" AFTER INSERT ON "friend_requests"
  FOR EACH ROW EXECUTE FUNCTION "refuse_early_request"();
--> statement-breakpoint
CREATE FUNCTION "refuse_outside_sender"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM "conversations" WHERE "id" = NEW."conversation_id" AND NEW."sender_id" IN ("user_a", "user_b")
      AND NOT EXISTS (SELECT FROM "blocks" WHERE "blocker_id" = "user_a" AND "blocked_id" = "user_b")
      AND NOT EXISTS (SELECT FROM "blocks" WHERE "blocker_id" = "user_b" AND "blocked_id" = "user_a")
  ) THEN
    RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'Only its members write in a chat, and not across a block';
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- A trigger reads afresh, so it sees a block that the insert waited for on the chat's row.
CREATE TRIGGER "messages_from_members" AFTER INSERT ON "messages"
  FOR EACH ROW WHEN (NEW."sender_id" IS NOT NULL) EXECUTE FUNCTION "refuse_outside_sender"();
--> statement-breakpoint
-- Holds every column, so that Nearby never reads the table. The traits are keys so that the index can filter on them.
CREATE UNIQUE INDEX "listings_nearby" ON "listings" ("tag_hash", "cell", "id", "size", "walk_pace", "walk_length")
  INCLUDE ("hidden", "owner_status", "owner_id", "tags", "card");
--> statement-breakpoint
CREATE FUNCTION "listing_hashes"("tag_keys" text[]) RETURNS SETOF bigint LANGUAGE sql IMMUTABLE AS $$
  SELECT 0::bigint UNION SELECT hashtextextended(unnest("tag_keys"), 0)
$$;
--> statement-breakpoint
CREATE FUNCTION "list_dog"() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  "written" text;
BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM "listings" WHERE "cell" = OLD."cell" AND "id" = OLD."id"
      AND "tag_hash" = ANY (ARRAY(SELECT "listing_hashes"(OLD."tag_keys")));
  END IF;
  IF TG_OP <> 'DELETE' THEN
    "written" := json_build_array(NEW."cell", NEW."id", NEW."name", NEW."main_photo" -> 'objectKey',
      NEW."main_photo" -> 'thumbhash', NEW."owner_id", NEW."size", NEW."birth_year", NEW."tags",
      NEW."proof_status" = 'verified');
    INSERT INTO "listings"
      SELECT "hash", NEW."cell", NEW."id", NEW."size", NEW."walk_pace", NEW."walk_length",
        NEW."hidden", NEW."owner_status", NEW."owner_id", NEW."tags", "written"
      FROM "listing_hashes"(NEW."tag_keys") "hash";
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "dogs_keep_listings_current" AFTER INSERT OR UPDATE OR DELETE ON "dogs"
  FOR EACH ROW EXECUTE FUNCTION "list_dog"();
--> statement-breakpoint
CREATE FUNCTION "unlist_all_dogs"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "listings";
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- TRUNCATE fires no row triggers.
CREATE TRIGGER "dogs_take_listings_along" AFTER TRUNCATE ON "dogs"
  FOR EACH STATEMENT EXECUTE FUNCTION "unlist_all_dogs"();
