CREATE TABLE "dog_tags" (
	"tag_hash" integer NOT NULL,
	"cell" bigint NOT NULL,
	"dog_id" uuid NOT NULL,
	"size" "dog_size" NOT NULL,
	"walk_pace" "walk_pace" NOT NULL,
	"walk_length" "walk_length" NOT NULL
);
--> statement-breakpoint
INSERT INTO "dog_tags"
  SELECT DISTINCT hashtext("tag"), "cell", "id", "size", "walk_pace", "walk_length"
  FROM "dogs", unnest("tag_keys") "tag";
--> statement-breakpoint
CREATE UNIQUE INDEX "dog_tags_nearby" ON "dog_tags" ("tag_hash", "cell", "dog_id")
  INCLUDE ("size", "walk_pace", "walk_length");
--> statement-breakpoint
-- OLD is null on an insert and NEW on a delete, which leaves that half nothing to do.
CREATE FUNCTION "copy_dog_tags"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "dog_tags" WHERE "cell" = OLD."cell" AND "dog_id" = OLD."id"
    AND "tag_hash" = ANY (ARRAY(SELECT hashtext(unnest(OLD."tag_keys"))));
  INSERT INTO "dog_tags"
    SELECT DISTINCT hashtext("tag"), NEW."cell", NEW."id", NEW."size", NEW."walk_pace", NEW."walk_length"
    FROM unnest(NEW."tag_keys") "tag";
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "dogs_keep_tags_current"
  AFTER INSERT OR DELETE OR UPDATE OF "cell", "tag_keys", "size", "walk_pace", "walk_length" ON "dogs"
  FOR EACH ROW EXECUTE FUNCTION "copy_dog_tags"();
--> statement-breakpoint
-- Now with the whole card, so that a page of Nearby never reads the table.
DROP INDEX "dogs_nearby";
--> statement-breakpoint
CREATE INDEX "dogs_nearby" ON "dogs" ("cell", "id")
  INCLUDE ("owner_id", "size", "walk_pace", "walk_length", "birth_year", "proof_status", "tag_keys", "tags", "name", "main_photo")
  WHERE NOT "hidden" AND "owner_status" = 'active';
