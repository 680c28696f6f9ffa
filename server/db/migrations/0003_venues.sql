CREATE TABLE "venue_listings" (
	"source_id" integer NOT NULL,
	"place_id" uuid NOT NULL,
	"fingerprint" uuid NOT NULL,
	"identity" uuid NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"area" text NOT NULL,
	"category" text NOT NULL,
	"plot" text NOT NULL,
	"phone" text NOT NULL,
	"listing" json NOT NULL,
	CONSTRAINT "venue_listings_source_id_fingerprint_pk" PRIMARY KEY("source_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "venue_sources" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "venue_sources_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"credit" text NOT NULL,
	"licence" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"place_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"map_point" "point",
	"search_text" text NOT NULL,
	"bigrams" integer[] NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"reading" text NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "venue_listings_place" ON "venue_listings" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "venues_map_point" ON "venues" USING gist ("map_point");--> statement-breakpoint
CREATE INDEX "venues_bigrams" ON "venues" USING gin ("bigrams");