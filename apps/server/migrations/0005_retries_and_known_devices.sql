CREATE TABLE "known_devices" (
	"profile_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"signed_in_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "known_devices_profile_id_key_hash_pk" PRIMARY KEY("profile_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "teacher_code" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"code_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "password_request_hash" text;--> statement-breakpoint
ALTER TABLE "book_codes" ADD COLUMN "redeem_request_id" uuid;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;