ALTER TABLE `annotations` ADD `edited_at` integer;--> statement-breakpoint
ALTER TABLE `notebooks` ADD `cover_color` text;