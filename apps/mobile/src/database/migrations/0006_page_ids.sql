CREATE TABLE `notebook_pages` (
	`item_id` text NOT NULL,
	`id` text NOT NULL,
	`sort_key` text NOT NULL,
	`paper` text NOT NULL,
	`is_deleted` integer NOT NULL,
	PRIMARY KEY(`item_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `__new_annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`page_id` text NOT NULL,
	`z_index` integer NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_annotations`("id", "item_id", "page_id", "z_index", "content") SELECT "id", "item_id", cast("page_index" AS text), "z_index", "content" FROM `annotations`;--> statement-breakpoint
DROP TABLE `annotations`;--> statement-breakpoint
ALTER TABLE `__new_annotations` RENAME TO `annotations`;--> statement-breakpoint
CREATE INDEX `annotations_page_index` ON `annotations` (`item_id`,`page_id`,`z_index`);--> statement-breakpoint
CREATE TABLE `__new_reading_positions` (
	`item_id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`opened_at` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_reading_positions`("item_id", "page_id", "opened_at") SELECT "item_id", cast("page_index" AS text), "opened_at" FROM `reading_positions`;--> statement-breakpoint
DROP TABLE `reading_positions`;--> statement-breakpoint
ALTER TABLE `__new_reading_positions` RENAME TO `reading_positions`;--> statement-breakpoint
CREATE TABLE `__new_bookmarks` (
	`item_id` text NOT NULL,
	`page_id` text NOT NULL,
	PRIMARY KEY(`item_id`, `page_id`)
);
--> statement-breakpoint
INSERT INTO `__new_bookmarks`("item_id", "page_id") SELECT "item_id", cast("page_index" AS text) FROM `bookmarks`;--> statement-breakpoint
DROP TABLE `bookmarks`;--> statement-breakpoint
ALTER TABLE `__new_bookmarks` RENAME TO `bookmarks`;