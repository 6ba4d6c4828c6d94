ALTER TYPE "public"."file_kind" ADD VALUE 'image' BEFORE 'bookAsset';--> statement-breakpoint
CREATE TABLE "attachment_images" (
	"attachment_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	CONSTRAINT "attachment_images_attachment_id_file_key_pk" PRIMARY KEY("attachment_id","file_key")
);
--> statement-breakpoint
ALTER TABLE "attachment_images" ADD CONSTRAINT "attachment_images_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachment_images" ADD CONSTRAINT "attachment_images_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachment_images_file_key_index" ON "attachment_images" USING btree ("file_key");