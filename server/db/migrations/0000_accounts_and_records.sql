CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"owner_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	CONSTRAINT "blocks_owner_id_peer_id_pk" PRIMARY KEY("owner_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "exchanges" (
	"owner_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "exchanges_owner_id_peer_id_pk" PRIMARY KEY("owner_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"share_id" text NOT NULL,
	"visible_fields" text[] NOT NULL,
	"traits" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_id_unique" UNIQUE("id"),
	CONSTRAINT "profiles_share_id_unique" UNIQUE("share_id")
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"rate" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_counters_subject_rate_pk" PRIMARY KEY("subject","rate")
);
--> statement-breakpoint
CREATE TABLE "issued_versions" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "issued_versions_owner_id_version_pk" PRIMARY KEY("owner_id","version")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" bigint NOT NULL,
	"body" text NOT NULL,
	"deletion_seen_at" timestamp (3) with time zone,
	CONSTRAINT "records_owner_id_id_kind_pk" PRIMARY KEY("owner_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "share_ids" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shop_shares" (
	"share_id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"shop" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"record_version" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"record_bytes" bigint DEFAULT 0 NOT NULL,
	"unpurged_since" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_share_id_share_ids_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."share_ids"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_counters" ADD CONSTRAINT "rate_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issued_versions" ADD CONSTRAINT "issued_versions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_ids" ADD CONSTRAINT "share_ids_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_shares" ADD CONSTRAINT "shop_shares_share_id_share_ids_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."share_ids"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_shares" ADD CONSTRAINT "shop_shares_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "blocks_peer" ON "blocks" USING btree ("peer_id");--> statement-breakpoint
CREATE INDEX "exchanges_peer" ON "exchanges" USING btree ("peer_id");--> statement-breakpoint
CREATE INDEX "rate_counters_user" ON "rate_counters" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_version" ON "records" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "records_deleted" ON "records" USING btree ("owner_id","deletion_seen_at") WHERE "records"."deletion_seen_at" is not null;--> statement-breakpoint
CREATE INDEX "share_ids_owner" ON "share_ids" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shop_shares_owner" ON "shop_shares" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shop_shares_expiry" ON "shop_shares" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_unpurged" ON "users" USING btree ("unpurged_since") WHERE "users"."unpurged_since" is not null;