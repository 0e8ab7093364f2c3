CREATE TYPE "public"."dog_sex" AS ENUM('m', 'f');--> statement-breakpoint
CREATE TYPE "public"."dog_size" AS ENUM('small', 'medium', 'large');--> statement-breakpoint
CREATE TYPE "public"."proof_status" AS ENUM('none', 'pending', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."walk_length" AS ENUM('short', 'medium', 'long');--> statement-breakpoint
CREATE TYPE "public"."walk_pace" AS ENUM('slow', 'normal', 'fast');--> statement-breakpoint
CREATE TYPE "public"."moderation_verb" AS ENUM('dismiss', 'hide', 'suspend', 'undo', 'approve', 'reject');--> statement-breakpoint
CREATE TYPE "public"."notice_status" AS ENUM('upcoming', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."photo_kind" AS ENUM('profile', 'proof');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('commercial', 'harassment', 'fake', 'unsafe', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'accepted', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."oauth_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('active', 'suspended');--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_between_two" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "kept_blocks" (
	"email_hash" text NOT NULL,
	"blocker_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kept_blocks_email_hash_blocker_id_pk" PRIMARY KEY("email_hash","blocker_id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid,
	"user_a" uuid,
	"user_b" uuid,
	"dog_a" uuid,
	"dog_b" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"unread_a" integer DEFAULT 0 NOT NULL,
	"unread_b" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_one_per_request" UNIQUE("request_id"),
	CONSTRAINT "conversations_one_per_pair" UNIQUE("user_a","user_b"),
	CONSTRAINT "conversations_members_in_order" CHECK ("conversations"."user_a" < "conversations"."user_b")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid,
	"client_id" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_in_order" UNIQUE("conversation_id","seq"),
	CONSTRAINT "messages_client_id" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"cell" bigint NOT NULL,
	"owner_status" "user_status" DEFAULT 'active' NOT NULL,
	"client_id" text,
	"name" text NOT NULL,
	"main_photo" json NOT NULL,
	"size" "dog_size" NOT NULL,
	"birth_year" integer NOT NULL,
	"sex" "dog_sex" NOT NULL,
	"neutered" boolean NOT NULL,
	"walk_pace" "walk_pace" NOT NULL,
	"walk_length" "walk_length" NOT NULL,
	"tags" text[] NOT NULL,
	"tag_keys" text[] NOT NULL,
	"proof_status" "proof_status" DEFAULT 'none' NOT NULL,
	"proof_changed_at" timestamp (3) with time zone,
	"proof_note" text DEFAULT '' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"hidden_note" text DEFAULT '' NOT NULL,
	"personality" text[] NOT NULL,
	"personality_note" text NOT NULL,
	"walk_preference" text NOT NULL,
	"cautions" text NOT NULL,
	"first_meet_memo" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dogs_client_id" UNIQUE("owner_id","client_id")
);
--> statement-breakpoint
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
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"uses" timestamp (3) with time zone[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" "moderation_verb" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"report_id" uuid,
	"dog_id" uuid,
	"object_key" text,
	"hidden_dog_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"client_id" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"place_name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" "notice_status" DEFAULT 'upcoming' NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_client_id" UNIQUE("owner_id","client_id"),
	CONSTRAINT "notices_end_after_start" CHECK ("notices"."ends_at" > "notices"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "photo_trash" (
	"object_key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"object_key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_id" uuid,
	"client_id" text,
	"kind" "photo_kind" NOT NULL,
	"order" integer DEFAULT 0 NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"bytes" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "photos_client_id" UNIQUE("owner_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_user_id" uuid,
	"target_dog_id" uuid,
	"reason" "report_reason" NOT NULL,
	"detail" text NOT NULL,
	"evidence" jsonb,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "friend_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"from_dog_id" uuid,
	"to_dog_id" uuid,
	"client_id" text,
	"message" text NOT NULL,
	"status" "request_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"responded_at" timestamp (3) with time zone,
	"ask_again_at" timestamp (3) with time zone,
	CONSTRAINT "requests_client_id" UNIQUE("from_user_id","client_id"),
	CONSTRAINT "requests_between_two" CHECK ("friend_requests"."from_user_id" <> "friend_requests"."to_user_id")
);
--> statement-breakpoint
CREATE TABLE "oauth_identities" (
	"provider" "oauth_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	CONSTRAINT "oauth_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"nickname" text,
	"status" "user_status" DEFAULT 'active' NOT NULL,
	"home_cell" bigint,
	"onboarded" boolean DEFAULT false NOT NULL,
	"notify_requests" boolean DEFAULT true NOT NULL,
	"notify_chat" boolean DEFAULT true NOT NULL,
	"notify_notices" boolean DEFAULT true NOT NULL,
	"notices_seen_at" timestamp (3) with time zone,
	"pledge_accepted_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_as_dogs_copy_them" UNIQUE("id","home_cell","status")
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_blocks" ADD CONSTRAINT "kept_blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_request_id_friend_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."friend_requests"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_a_users_id_fk" FOREIGN KEY ("user_a") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_b_users_id_fk" FOREIGN KEY ("user_b") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_dog_a_dogs_id_fk" FOREIGN KEY ("dog_a") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_dog_b_dogs_id_fk" FOREIGN KEY ("dog_b") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_follow_owner" FOREIGN KEY ("owner_id","cell","owner_status") REFERENCES "public"."users"("id","home_cell","status") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_dog_id_dogs_id_fk" FOREIGN KEY ("target_dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_from_dog_id_dogs_id_fk" FOREIGN KEY ("from_dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_to_dog_id_dogs_id_fk" FOREIGN KEY ("to_dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_identities" ADD CONSTRAINT "oauth_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_against" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "blocks_by_time" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "kept_blocks_by_blocker" ON "kept_blocks" USING btree ("blocker_id");--> statement-breakpoint
CREATE INDEX "conversations_of_a" ON "conversations" USING btree ("user_a","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_of_b" ON "conversations" USING btree ("user_b","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_by_dog_a" ON "conversations" USING btree ("dog_a");--> statement-breakpoint
CREATE INDEX "conversations_by_dog_b" ON "conversations" USING btree ("dog_b");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("conversation_id","seq") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "dogs_awaiting_check" ON "dogs" USING btree ("proof_changed_at","id") WHERE "dogs"."proof_status" = 'pending';--> statement-breakpoint
CREATE INDEX "moderation_actions_by_report" ON "moderation_actions" USING btree ("report_id","created_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_by_dog" ON "moderation_actions" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_by_moderator" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_on_proofs" ON "moderation_actions" USING btree ("created_at","id") WHERE "moderation_actions"."dog_id" is not null;--> statement-breakpoint
CREATE INDEX "notices_by_owner" ON "notices" USING btree ("owner_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "notices_by_dog" ON "notices" USING btree ("dog_id","ends_at");--> statement-breakpoint
CREATE INDEX "notices_by_end" ON "notices" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "notices_by_place" ON "notices" USING btree (floor("lat" * 16),"starts_at","id","lng","lat") WHERE "notices"."status" = 'upcoming';--> statement-breakpoint
CREATE INDEX "photos_by_dog" ON "photos" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("created_at") WHERE "photos"."dog_id" is null;--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree (("reason" <> 'commercial'),"created_at","id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_handled" ON "reports" USING btree ("handled_at","id") WHERE "reports"."status" <> 'open';--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id","target_user_id");--> statement-breakpoint
CREATE INDEX "reports_by_target" ON "reports" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "reports_by_dog" ON "reports" USING btree ("target_dog_id");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_pending_per_pair" ON "friend_requests" USING btree (least("from_user_id", "to_user_id"),greatest("from_user_id", "to_user_id")) WHERE "friend_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_by_pair" ON "friend_requests" USING btree ("from_user_id","to_user_id");--> statement-breakpoint
CREATE INDEX "requests_outgoing" ON "friend_requests" USING btree ("from_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_incoming" ON "friend_requests" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "requests_to_answer" ON "friend_requests" USING btree ("to_user_id","created_at","id") WHERE "friend_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_by_from_dog" ON "friend_requests" USING btree ("from_dog_id");--> statement-breakpoint
CREATE INDEX "requests_by_to_dog" ON "friend_requests" USING btree ("to_dog_id");--> statement-breakpoint
CREATE INDEX "oauth_identities_by_user" ON "oauth_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");