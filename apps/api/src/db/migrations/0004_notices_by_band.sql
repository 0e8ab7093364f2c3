DROP INDEX "notices_by_place";--> statement-breakpoint
CREATE INDEX "notices_by_place" ON "notices" USING btree (floor("lat" * 16),"starts_at","id","lng","lat") WHERE "notices"."status" = 'upcoming';