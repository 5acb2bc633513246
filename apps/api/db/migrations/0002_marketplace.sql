CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bookings_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL,
	"farmer_id" uuid,
	"driver_id" uuid,
	"idempotency_key" text,
	"request_digest" text,
	"replaces_id" uuid,
	"machine_type" text NOT NULL,
	"field_polygon" jsonb,
	"pickup" jsonb,
	"drop" jsonb,
	"lat" double precision,
	"lng" double precision,
	"position" "geography" GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography) STORED,
	"village" text,
	"region" text,
	"note" text,
	"measured" double precision NOT NULL,
	"quantity" numeric(5, 2) NOT NULL,
	"unit" text NOT NULL,
	"rate_snapshot" integer NOT NULL,
	"min_charge" integer NOT NULL,
	"total" integer NOT NULL,
	"scheduled_for" timestamp (3) with time zone NOT NULL,
	"estimated_minutes" integer NOT NULL,
	"search_ends_at" timestamp (3) with time zone NOT NULL,
	"was_declined" boolean DEFAULT false NOT NULL,
	"work_starts_at" timestamp (3) with time zone,
	"work_ends_at" timestamp (3) with time zone,
	"rough_marker" jsonb,
	"route_line" jsonb,
	"route_kind" text,
	"status" text DEFAULT 'searching' NOT NULL,
	"progress_pct" integer DEFAULT 0 NOT NULL,
	"payment_method" text,
	"farmer_confirmed_paid" boolean DEFAULT false NOT NULL,
	"has_set_off" boolean DEFAULT false NOT NULL,
	"has_problem" boolean DEFAULT false NOT NULL,
	"cancelled_by" text,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_total" CHECK (total = greatest(min_charge, round(quantity * rate_snapshot))),
	CONSTRAINT "bookings_amounts" CHECK (quantity > 0 and rate_snapshot > 0 and min_charge >= 0)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"booking_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"distance_km" double precision NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"is_declined" boolean DEFAULT false NOT NULL,
	CONSTRAINT "offers_booking_id_driver_id_pk" PRIMARY KEY("booking_id","driver_id")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"village" text NOT NULL,
	"machine_types" text[] NOT NULL,
	"vehicle_reg" text NOT NULL,
	"licence_no" text NOT NULL,
	"vehicle_key" text NOT NULL,
	"licence_key" text NOT NULL,
	"licence_type" text NOT NULL,
	"licence_digest" text NOT NULL,
	"verify_status" text NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licence_files" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"online" boolean DEFAULT false NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"position" "geography" GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography) STORED,
	"seen_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"side" text NOT NULL,
	"kind" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"booking_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_farmer_id_users_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licence_files" ADD CONSTRAINT "licence_files_user_id_drivers_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_user_id_drivers_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_once" ON "bookings" USING btree ("farmer_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "bookings_by_time" ON "bookings" USING btree ("created_at","serial");--> statement-breakpoint
CREATE INDEX "bookings_by_farmer" ON "bookings" USING btree ("farmer_id","created_at","serial");--> statement-breakpoint
CREATE INDEX "bookings_by_driver" ON "bookings" USING btree ("driver_id","created_at","serial");--> statement-breakpoint
CREATE INDEX "bookings_by_region" ON "bookings" USING btree ("region","created_at");--> statement-breakpoint
CREATE INDEX "bookings_live" ON "bookings" USING btree ("farmer_id") WHERE "bookings"."status" in ('searching', 'accepted', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "bookings_assigned" ON "bookings" USING btree ("driver_id") WHERE "bookings"."status" in ('accepted', 'arrived', 'in_progress');--> statement-breakpoint
CREATE INDEX "bookings_searching_at" ON "bookings" USING gist ("position") WHERE status = 'searching';--> statement-breakpoint
CREATE INDEX "bookings_searching_until" ON "bookings" USING btree ("search_ends_at") WHERE status = 'searching';--> statement-breakpoint
CREATE INDEX "bookings_given_up" ON "bookings" USING btree ("farmer_id","driver_id") WHERE cancelled_by = 'driver';--> statement-breakpoint
CREATE INDEX "offers_by_driver" ON "offers" USING btree ("driver_id","ends_at");--> statement-breakpoint
CREATE INDEX "offers_by_age" ON "offers" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "drivers_by_status" ON "drivers" USING btree ("verify_status","submitted_at","user_id");--> statement-breakpoint
CREATE INDEX "drivers_by_vehicle" ON "drivers" USING btree ("vehicle_key");--> statement-breakpoint
CREATE INDEX "drivers_by_licence" ON "drivers" USING btree ("licence_key");--> statement-breakpoint
CREATE INDEX "presence_online" ON "presence" USING gist ("position") WHERE online;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once" ON "reports" USING btree ("booking_id","side","kind");--> statement-breakpoint
CREATE INDEX "reports_by_time" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "pings_by_booking" ON "pings" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "pings_by_age" ON "pings" USING btree ("at");