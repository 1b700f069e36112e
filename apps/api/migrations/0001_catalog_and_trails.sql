CREATE TABLE "catalog_products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"brand" varchar(80) NOT NULL,
	"product" varchar(80) NOT NULL,
	"category" "category" NOT NULL,
	"product_type" text NOT NULL,
	"weight_grams" double precision NOT NULL,
	"price_cents" integer,
	"currency" char(3),
	"specs" jsonb NOT NULL,
	"verified" boolean NOT NULL,
	"manufacturer_url" text,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "catalog_products_weight_grams_range" CHECK ("catalog_products"."weight_grams" between 0 and 50000),
	CONSTRAINT "catalog_products_price_cents_range" CHECK ("catalog_products"."price_cents" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE "trails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" varchar(80) NOT NULL,
	"aliases" text[] NOT NULL,
	"region" text,
	"country" char(2) NOT NULL,
	"distance_km" double precision,
	"elevation_gain_m" double precision,
	"terrain" "terrain",
	"monthly_temp_min_c" double precision[],
	"monthly_temp_max_c" double precision[],
	"is_rough_estimate" boolean NOT NULL,
	"sort_index" integer NOT NULL,
	"name_keys" text[] NOT NULL,
	"lookup_keys" text[] NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "trails_distance_km_range" CHECK ("trails"."distance_km" between 0 and 10000),
	CONSTRAINT "trails_elevation_gain_m_range" CHECK ("trails"."elevation_gain_m" between 0 and 300000)
);
--> statement-breakpoint
CREATE INDEX "catalog_products_category_weight_grams_id_index" ON "catalog_products" USING btree ("category","weight_grams","id");--> statement-breakpoint
CREATE INDEX "catalog_products_search_vector_index" ON "catalog_products" USING gin ("search_vector") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "trails_lookup_keys_index" ON "trails" USING gin ("lookup_keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "trails_search_vector_index" ON "trails" USING gin ("search_vector") WITH (fastupdate=off);