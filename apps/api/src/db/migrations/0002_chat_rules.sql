DROP INDEX "messages_unread";--> statement-breakpoint
DROP INDEX "requests_incoming";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "unread_a" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "unread_b" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD COLUMN "ask_again_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "requests_to_answer" ON "friend_requests" USING btree ("to_user_id","created_at","id") WHERE "friend_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("conversation_id","seq") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "requests_incoming" ON "friend_requests" USING btree ("to_user_id");--> statement-breakpoint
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
  ) THEN
    RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'Only its members write in a chat';
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "messages_from_members" AFTER INSERT ON "messages"
  FOR EACH ROW WHEN (NEW."sender_id" IS NOT NULL) EXECUTE FUNCTION "refuse_outside_sender"();
