CREATE TABLE "listings" (
	"tag_hash" bigint NOT NULL,
	"cell" bigint NOT NULL,
	"id" uuid NOT NULL,
	"size" "dog_size" NOT NULL,
	"walk_pace" "walk_pace" NOT NULL,
	"walk_length" "walk_length" NOT NULL,
	"hidden" boolean NOT NULL,
	"owner_status" "user_status" NOT NULL,
	"owner_id" uuid NOT NULL,
	"tags" text[] NOT NULL,
	"card" text NOT NULL
);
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
