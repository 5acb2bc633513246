DROP INDEX "bookings_searching_until";--> statement-breakpoint
CREATE INDEX "drivers_by_time" ON "drivers" USING btree ("submitted_at","user_id");