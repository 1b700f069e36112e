CREATE TYPE "public"."body_type" AS ENUM('lean', 'average', 'heavy');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('shelter', 'sleep', 'pack', 'cook', 'water', 'clothing', 'electronics', 'hygiene', 'first_aid', 'food', 'other');--> statement-breakpoint
CREATE TYPE "public"."pace" AS ENUM('slow', 'moderate', 'fast');--> statement-breakpoint
CREATE TYPE "public"."sex" AS ENUM('female', 'male');--> statement-breakpoint
CREATE TYPE "public"."terrain" AS ENUM('trail', 'rough', 'snow');--> statement-breakpoint
CREATE TYPE "public"."unit_system" AS ENUM('metric', 'imperial');--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid NOT NULL,
	"pro" boolean NOT NULL,
	"expires_at" timestamp with time zone,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"auth_subject" text NOT NULL,
	CONSTRAINT "identities_provider_auth_subject_pk" PRIMARY KEY("provider","auth_subject")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"token_hash" text PRIMARY KEY NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "gear_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"brand" varchar(80) NOT NULL,
	"product" varchar(80) NOT NULL,
	"weight_grams" double precision NOT NULL,
	"price_cents" integer,
	"currency" char(3),
	"category" "category" NOT NULL,
	"is_wishlist" boolean NOT NULL,
	"is_consumable_default" boolean NOT NULL,
	"catalog_id" uuid,
	"notes" varchar(2000),
	CONSTRAINT "gear_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "gear_items_weight_grams_range" CHECK ("gear_items"."weight_grams" between 0 and 50000),
	CONSTRAINT "gear_items_price_cents_range" CHECK ("gear_items"."price_cents" between 0 and 10000000),
	CONSTRAINT "gear_items_name_required" CHECK ("gear_items"."brand" <> '' or "gear_items"."product" <> '')
);
--> statement-breakpoint
CREATE TABLE "hiker_profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"name" varchar(80) NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"age" integer NOT NULL,
	"sex" "sex" NOT NULL,
	"body_type" "body_type" NOT NULL,
	CONSTRAINT "hiker_profiles_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "hiker_profiles_height_cm_range" CHECK ("hiker_profiles"."height_cm" between 100 and 230),
	CONSTRAINT "hiker_profiles_weight_kg_range" CHECK ("hiker_profiles"."weight_kg" between 30 and 250),
	CONSTRAINT "hiker_profiles_age_range" CHECK ("hiker_profiles"."age" between 10 and 100)
);
--> statement-breakpoint
CREATE TABLE "kit_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"kit_id" uuid NOT NULL,
	"gear_item_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "kit_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "kit_items_qty_range" CHECK ("kit_items"."qty" between 1 and 99)
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"name" varchar(80) NOT NULL,
	CONSTRAINT "kits_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "pack_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"pack_id" uuid NOT NULL,
	"gear_item_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"worn" boolean NOT NULL,
	"worn_qty" integer,
	"consumable" boolean NOT NULL,
	"packed" boolean NOT NULL,
	"kit_id" uuid,
	CONSTRAINT "pack_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "pack_items_qty_range" CHECK ("pack_items"."qty" between 1 and 99),
	CONSTRAINT "pack_items_worn_qty_range" CHECK ("pack_items"."worn_qty" between 1 and 99),
	CONSTRAINT "pack_items_exclusive_flags" CHECK (not ("pack_items"."worn" and "pack_items"."consumable"))
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"trip_id" uuid NOT NULL,
	"name" varchar(80) NOT NULL,
	"profile_id" uuid,
	"share_slug" text,
	"checklist_mode" boolean NOT NULL,
	CONSTRAINT "packs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "packs_share_slug_unique" UNIQUE("share_slug")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"name" varchar(80) NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"trail_name" varchar(80),
	"distance_km" double precision,
	"elevation_gain_m" double precision,
	"terrain" "terrain",
	"temp_min_c" double precision,
	"temp_max_c" double precision,
	"pace" "pace" NOT NULL,
	"auto_filled" text[] NOT NULL,
	CONSTRAINT "trips_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "trips_distance_km_range" CHECK ("trips"."distance_km" between 0 and 10000),
	CONSTRAINT "trips_elevation_gain_m_range" CHECK ("trips"."elevation_gain_m" between 0 and 300000),
	CONSTRAINT "trips_temp_min_c_range" CHECK ("trips"."temp_min_c" between -60 and 60),
	CONSTRAINT "trips_temp_max_c_range" CHECK ("trips"."temp_max_c" between -60 and 60),
	CONSTRAINT "trips_date_order" CHECK ("trips"."start_date" <= "trips"."end_date"),
	CONSTRAINT "trips_temperature_order" CHECK ("trips"."temp_min_c" <= "trips"."temp_max_c")
);
--> statement-breakpoint
CREATE TABLE "user_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	"unit_pref" "unit_system" NOT NULL,
	CONSTRAINT "user_settings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "user_settings_id_is_user_id" CHECK ("user_settings"."id" = "user_settings"."user_id")
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gear_items" ADD CONSTRAINT "gear_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hiker_profiles" ADD CONSTRAINT "hiker_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_items" ADD CONSTRAINT "kit_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_items" ADD CONSTRAINT "kit_items_kit_id_fk" FOREIGN KEY ("user_id","kit_id") REFERENCES "public"."kits"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kit_items" ADD CONSTRAINT "kit_items_gear_item_id_fk" FOREIGN KEY ("user_id","gear_item_id") REFERENCES "public"."gear_items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kits" ADD CONSTRAINT "kits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_pack_id_fk" FOREIGN KEY ("user_id","pack_id") REFERENCES "public"."packs"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pack_items" ADD CONSTRAINT "pack_items_gear_item_id_fk" FOREIGN KEY ("user_id","gear_item_id") REFERENCES "public"."gear_items"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packs" ADD CONSTRAINT "packs_trip_id_fk" FOREIGN KEY ("user_id","trip_id") REFERENCES "public"."trips"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_settings" ADD CONSTRAINT "user_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "gear_items_user_id_revision_index" ON "gear_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "hiker_profiles_user_id_revision_index" ON "hiker_profiles" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "kit_items_user_id_revision_index" ON "kit_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "kit_items_user_id_kit_id_index" ON "kit_items" USING btree ("user_id","kit_id");--> statement-breakpoint
CREATE INDEX "kit_items_user_id_gear_item_id_index" ON "kit_items" USING btree ("user_id","gear_item_id");--> statement-breakpoint
CREATE INDEX "kits_user_id_revision_index" ON "kits" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "pack_items_user_id_revision_index" ON "pack_items" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "pack_items_user_id_pack_id_index" ON "pack_items" USING btree ("user_id","pack_id");--> statement-breakpoint
CREATE INDEX "pack_items_user_id_gear_item_id_index" ON "pack_items" USING btree ("user_id","gear_item_id");--> statement-breakpoint
CREATE INDEX "packs_user_id_revision_index" ON "packs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "packs_user_id_trip_id_index" ON "packs" USING btree ("user_id","trip_id");--> statement-breakpoint
CREATE INDEX "trips_user_id_revision_index" ON "trips" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "user_settings_user_id_revision_index" ON "user_settings" USING btree ("user_id","revision");