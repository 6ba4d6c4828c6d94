ALTER TYPE "public"."message_kind" ADD VALUE 'studentRejoined';--> statement-breakpoint
CREATE TABLE "muted_students" (
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "muted_students_student_id_class_id_pk" PRIMARY KEY("student_id","class_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "purge_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "retained_sender_name" text;--> statement-breakpoint
ALTER TABLE "muted_students" ADD CONSTRAINT "muted_students_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_students" ADD CONSTRAINT "muted_students_student_id_profiles_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_purge_at_index" ON "messages" USING btree ("purge_at") WHERE "messages"."purge_at" is not null;--> statement-breakpoint
-- A teacher's messages to the whole class, other than homework, now reach students who join later.
UPDATE "messages" SET "deliverable_until" = 'infinity'
FROM "threads" JOIN "classes" ON "classes"."id" = "threads"."class_id"
WHERE "threads"."id" = "messages"."thread_id" AND "threads"."audience_type" = 'class'
	AND "messages"."sender_id" = "classes"."teacher_id"
	AND "messages"."deliverable_until" IS NULL AND NOT "messages"."removed";--> statement-breakpoint
-- A new joined_at makes the devices of students who had joined late fetch the thread again.
UPDATE "thread_members" SET "joined_at" = "joined_at" + interval '1 millisecond'
WHERE upper_inf("periods") AND EXISTS (
	SELECT FROM "messages"
	WHERE "messages"."thread_id" = "thread_members"."thread_id" AND "deliverable_until" = 'infinity'
		AND NOT "thread_members"."periods" @> "sent_at"
);--> statement-breakpoint
-- The retention period of students' messages that are already removed starts now.
UPDATE "messages" SET "purge_at" = now() + interval '30 days'
FROM "thread_members"
WHERE "messages"."removed" AND "thread_members"."thread_id" = "messages"."thread_id"
	AND "thread_members"."user_id" = "messages"."sender_id" AND NOT "thread_members"."is_teacher";
