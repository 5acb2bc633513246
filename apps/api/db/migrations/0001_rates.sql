CREATE TABLE "rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rates_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"region" text NOT NULL,
	"machine_type" text NOT NULL,
	"price_per_unit" integer,
	"min_charge" integer,
	"is_sample" boolean DEFAULT false NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rates_revision" UNIQUE("revision"),
	CONSTRAINT "rates_both_or_neither" CHECK (num_nulls(price_per_unit, min_charge) <> 1),
	CONSTRAINT "rates_price" CHECK (price_per_unit between 1 and 100000),
	CONSTRAINT "rates_minimum" CHECK (min_charge between 0 and 100000)
);
--> statement-breakpoint
ALTER TABLE "rates" ADD CONSTRAINT "rates_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rates_newest" ON "rates" USING btree ("region","machine_type","revision");