CREATE TABLE `annotated_attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`data` text NOT NULL,
	`access` text
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_title` text NOT NULL,
	`data` text NOT NULL,
	`is_lost` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE `notebooks` ADD `page_height` integer;--> statement-breakpoint
ALTER TABLE `drafts` ADD `thread_title` text;--> statement-breakpoint
-- An older app has skipped the records of annotated attachments.
UPDATE `sync_state` SET `library_cursor` = 0;
