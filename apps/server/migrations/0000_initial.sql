CREATE TYPE "public"."code_channel" AS ENUM('email', 'school');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('teacher', 'student');--> statement-breakpoint
CREATE TYPE "public"."extra_kind" AS ENUM('listen', 'watch', 'play');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."file_kind" AS ENUM('handout', 'audio', 'video', 'annotationSnapshot', 'bookAsset', 'gamePackage');--> statement-breakpoint
CREATE TYPE "public"."attachment_type" AS ENUM('notebook', 'handout', 'audio', 'video', 'book');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('message', 'studentLeft', 'submission', 'return');--> statement-breakpoint
CREATE TYPE "public"."audience_type" AS ENUM('class', 'group', 'student');--> statement-breakpoint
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
	"password_hash" text,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"is_from_roster" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"profile_id" uuid NOT NULL,
	"device_name" text DEFAULT '' NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"profile_id" uuid NOT NULL,
	"channel" "code_channel" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_profile_id_channel_pk" PRIMARY KEY("profile_id","channel")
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
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"teacher_id" uuid NOT NULL,
	"name" text NOT NULL,
	"school_year" text NOT NULL,
	"join_code" text NOT NULL,
	"joining_open" boolean DEFAULT true NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"roster_key" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "classes_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"is_from_roster" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_class_id_student_id_pk" PRIMARY KEY("class_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "file_texts" (
	"file_key" uuid PRIMARY KEY NOT NULL,
	"language" text,
	"pages" jsonb NOT NULL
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
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"name" text NOT NULL,
	"focus_note" text,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "homework" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"title" text NOT NULL,
	"due_date" date NOT NULL,
	"is_study_plan" boolean NOT NULL,
	"steps" jsonb NOT NULL,
	"progress_changed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "homework_progress" (
	"message_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"done" boolean NOT NULL,
	"completed_step_ids" uuid[] DEFAULT '{}' NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "homework_progress_message_id_student_id_pk" PRIMARY KEY("message_id","student_id")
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
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" "attachment_type" NOT NULL,
	"item_id" uuid NOT NULL,
	"title" text NOT NULL,
	"file_key" uuid,
	"snapshot_key" uuid,
	"paper" text,
	"page_count" integer,
	"first_page_index" integer
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" "message_kind" DEFAULT 'message' NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deliverable_until" timestamp (3) with time zone,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submission_messages" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"submission_id" uuid NOT NULL,
	"homework_id" uuid NOT NULL,
	"homework_title" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_accounts" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"used_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_devices" (
	"owner_id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"seen_version" bigint NOT NULL,
	CONSTRAINT "sync_devices_owner_id_device_id_pk" PRIMARY KEY("owner_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"item_id" uuid NOT NULL,
	"stream" text NOT NULL,
	"version" bigint NOT NULL,
	"data" text,
	"size_bytes" integer NOT NULL,
	"device_id" text NOT NULL,
	"purge_at" timestamp (3) with time zone,
	"file_key" uuid,
	CONSTRAINT "sync_records_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"is_teacher" boolean NOT NULL,
	"periods" "tstzmultirange" DEFAULT '{(,)}' NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"progress_changed_at" timestamp (3) with time zone,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"audience_type" "audience_type" NOT NULL,
	"audience_id" uuid NOT NULL,
	"replies_enabled" boolean DEFAULT true NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"clock_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "threads_audience" UNIQUE("class_id","audience_id","audience_type")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_codes" ADD CONSTRAINT "book_codes_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_codes" ADD CONSTRAINT "book_codes_redeemed_by_profiles_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_licences" ADD CONSTRAINT "book_licences_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_licences" ADD CONSTRAINT "book_licences_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_extras" ADD CONSTRAINT "catalog_extras_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_pages" ADD CONSTRAINT "catalog_pages_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_teacher_id_profiles_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_texts" ADD CONSTRAINT "file_texts_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_catalog_book_id_catalog_books_id_fk" FOREIGN KEY ("catalog_book_id") REFERENCES "public"."catalog_books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework" ADD CONSTRAINT "homework_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework" ADD CONSTRAINT "homework_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework_progress" ADD CONSTRAINT "homework_progress_message_id_homework_message_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."homework"("message_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework_progress" ADD CONSTRAINT "homework_progress_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_items" ADD CONSTRAINT "library_items_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "library_items" ADD CONSTRAINT "library_items_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_snapshot_key_files_key_fk" FOREIGN KEY ("snapshot_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submission_messages" ADD CONSTRAINT "submission_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submission_messages" ADD CONSTRAINT "submission_messages_submission_id_messages_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submission_messages" ADD CONSTRAINT "submission_messages_homework_id_homework_message_id_fk" FOREIGN KEY ("homework_id") REFERENCES "public"."homework"("message_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_accounts" ADD CONSTRAINT "sync_accounts_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_devices" ADD CONSTRAINT "sync_devices_owner_id_sync_accounts_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."sync_accounts"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_owner_id_sync_accounts_owner_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."sync_accounts"("owner_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_code_hash_index" ON "sign_in_codes" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "catalog_extras_catalog_book_id_index" ON "catalog_extras" USING btree ("catalog_book_id");--> statement-breakpoint
CREATE INDEX "classes_teacher_id_index" ON "classes" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "memberships_student_id_index" ON "memberships" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_catalog_book_id_index" ON "files" USING btree ("catalog_book_id");--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at") WHERE "files"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "groups_class_id_index" ON "groups" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "homework_thread_id_due_date_index" ON "homework" USING btree ("thread_id","due_date");--> statement-breakpoint
CREATE INDEX "library_items_owner_id_index" ON "library_items" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attachments_message_id_position_index" ON "attachments" USING btree ("message_id","position");--> statement-breakpoint
CREATE INDEX "attachments_file_key_index" ON "attachments" USING btree ("file_key") WHERE "attachments"."file_key" is not null;--> statement-breakpoint
CREATE INDEX "attachments_snapshot_key_index" ON "attachments" USING btree ("snapshot_key") WHERE "attachments"."snapshot_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sent_at_index" ON "messages" USING btree ("thread_id","sent_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_updated_at_index" ON "messages" USING btree ("thread_id","updated_at");--> statement-breakpoint
CREATE INDEX "submission_messages_homework_id_index" ON "submission_messages" USING btree ("homework_id");--> statement-breakpoint
CREATE INDEX "sync_records_owner_id_stream_version_index" ON "sync_records" USING btree ("owner_id","stream","version");--> statement-breakpoint
CREATE INDEX "sync_records_owner_id_item_id_version_index" ON "sync_records" USING btree ("owner_id","item_id","version");--> statement-breakpoint
CREATE INDEX "sync_records_purge_at_index" ON "sync_records" USING btree ("purge_at") WHERE "sync_records"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "sync_records_file_key_index" ON "sync_records" USING btree ("file_key") WHERE "sync_records"."file_key" is not null;--> statement-breakpoint
CREATE INDEX "thread_members_user_id_index" ON "thread_members" USING btree ("user_id");