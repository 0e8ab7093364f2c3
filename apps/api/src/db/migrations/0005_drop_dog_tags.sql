DROP TABLE "dog_tags" CASCADE;--> statement-breakpoint
DROP FUNCTION "copy_dog_tags" CASCADE;
--> statement-breakpoint
DROP INDEX "dogs_nearby";
