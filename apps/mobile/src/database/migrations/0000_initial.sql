CREATE TABLE `annotation_tombstones` (
	`annotation_id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`z_index` integer NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `annotations_page_index` ON `annotations` (`item_id`,`page_index`,`z_index`);--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`sent_at` text NOT NULL,
	`changed_at` text NOT NULL,
	`due_date` text,
	`submission_homework_id` text,
	`data` text NOT NULL,
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `messages_thread_sent_at` ON `messages` (`thread_id`,`sent_at`);--> statement-breakpoint
CREATE INDEX `messages_sent_at` ON `messages` (`sent_at`);--> statement-breakpoint
CREATE INDEX `messages_due_date` ON `messages` (`due_date`);--> statement-breakpoint
CREATE INDEX `messages_submission` ON `messages` (`submission_homework_id`,`thread_id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL,
	`sync_cursor` text,
	`history_cursor` text,
	`is_homework_stale` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `book_contents` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `library_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`licence_id` text NOT NULL,
	`subtitle` text,
	`subject` text NOT NULL,
	`grade` integer NOT NULL,
	`language` text NOT NULL,
	`cover_key` text NOT NULL,
	`page_count` integer NOT NULL,
	`is_download_pending` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `library_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`tab` text NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `handouts` (
	`id` text PRIMARY KEY NOT NULL,
	`file_key` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`page_count` integer NOT NULL,
	`page_sizes` text NOT NULL,
	`upload_state` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `library_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `library_items` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`collection_id` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`collection_id`) REFERENCES `collections`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `library_items_type_index` ON `library_items` (`type`,`created_at`);--> statement-breakpoint
CREATE TABLE `media_items` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`file_key` text NOT NULL,
	`extension` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`duration_sec` real NOT NULL,
	`shared` integer NOT NULL,
	`upload_state` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `library_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notebooks` (
	`id` text PRIMARY KEY NOT NULL,
	`paper` text NOT NULL,
	`page_count` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `library_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reading_positions` (
	`item_id` text PRIMARY KEY NOT NULL,
	`page_index` integer NOT NULL,
	`opened_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`thread_id` text PRIMARY KEY NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `handout_texts` (
	`item_id` text PRIMARY KEY NOT NULL,
	`language` text
);
--> statement-breakpoint
CREATE TABLE `reading_preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`font_size` integer NOT NULL,
	`line_spacing` real NOT NULL,
	`font` text NOT NULL,
	`background` text,
	`speech_rate` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `send_queue_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`lane` text NOT NULL,
	`payload` text NOT NULL,
	`files` text NOT NULL,
	`failure` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `send_queue_entries_id_unique` ON `send_queue_entries` (`id`);--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`item_id` text NOT NULL,
	`page_index` integer NOT NULL,
	PRIMARY KEY(`item_id`, `page_index`)
);
--> statement-breakpoint
CREATE TABLE `page_texts` (
	`id` integer PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`page_index` integer NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `page_texts_page_index` ON `page_texts` (`item_id`,`page_index`);--> statement-breakpoint
CREATE TABLE `incomplete_items` (
	`item_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purged_files` (
	`item_id` text PRIMARY KEY NOT NULL,
	`file_key` text NOT NULL,
	`extension` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`item_id` text NOT NULL,
	`field` text NOT NULL,
	`base_version` integer NOT NULL,
	`rejection` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_changes_record_index` ON `sync_changes` (`id`,`type`,`field`);--> statement-breakpoint
CREATE INDEX `sync_changes_queue_index` ON `sync_changes` (`rejection`,`type`,`sequence`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`device_id` text DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`known_version` integer DEFAULT 0 NOT NULL,
	`library_cursor` integer DEFAULT 0 NOT NULL,
	`annotation_cursor` integer DEFAULT 0 NOT NULL,
	`is_tracking_paused` integer DEFAULT false NOT NULL
);
