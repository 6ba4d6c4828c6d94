CREATE TYPE "public"."role" AS ENUM('teacher', 'student');--> statement-breakpoint
CREATE TYPE "public"."extra_kind" AS ENUM('listen', 'watch', 'play');--> statement-breakpoint
CREATE TYPE "public"."file_kind" AS ENUM('handout', 'audio', 'video', 'annotationSnapshot', 'bookAsset', 'gamePackage');--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" bigint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "book_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"catalog_book_id" uuid NOT NULL,
	"redeemed_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "book_licences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"catalog_book_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "book_licences_owner_book_unique" UNIQUE("owner_id","catalog_book_id")
);
--> statement-breakpoint
CREATE TABLE "catalog_books" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"subtitle" text,
	"subject" text NOT NULL,
	"grade" integer NOT NULL,
	"language" text NOT NULL,
	"cover_key" uuid NOT NULL,
	"page_count" integer NOT NULL,
	"outline" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_extras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"catalog_book_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"page_index" integer NOT NULL,
	"kind" "extra_kind" NOT NULL,
	"title" text NOT NULL,
	"marker_position" double precision,
	"media" jsonb NOT NULL,
	"game_package_key" uuid,
	"size_bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_pages" (
	"catalog_book_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"label" text NOT NULL,
	"width" double precision NOT NULL,
	"height" double precision NOT NULL,
	"image_key" uuid NOT NULL,
	"zoom_image_key" uuid NOT NULL,
	"thumbnail_key" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "catalog_pages_catalog_book_id_index_pk" PRIMARY KEY("catalog_book_id","index")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"kind" "file_kind" NOT NULL,
	"owner_id" uuid,
	"catalog_book_id" uuid,
	"size_bytes" bigint NOT NULL,
	"received_bytes" bigint,
	"mime_type" text,
	"extension" text,
	"pages" jsonb,
	"duration_sec" integer,
	"counts_toward_quota" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "files_one_owner" CHECK (num_nonnulls("files"."owner_id", "files"."catalog_book_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "library_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"file_key" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "library_items_file_key_unique" UNIQUE("file_key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_codes" ADD CONSTRAINT "book_codes_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_codes" ADD CONSTRAINT "book_codes_redeemed_by_profiles_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_licences" ADD CONSTRAINT "book_licences_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_licences" ADD CONSTRAINT "book_licences_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_extras" ADD CONSTRAINT "catalog_extras_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_pages" ADD CONSTRAINT "catalog_pages_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_items" ADD CONSTRAINT "library_items_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_items" ADD CONSTRAINT "library_items_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "catalog_extras_catalog_book_id_index" ON "catalog_extras" USING btree ("catalog_book_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_catalog_book_id_index" ON "files" USING btree ("catalog_book_id");--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at") WHERE "files"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "library_items_owner_id_index" ON "library_items" USING btree ("owner_id");