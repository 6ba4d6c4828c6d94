ALTER TABLE `annotated_attachments` ADD `is_from_teacher` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `stored_attachments` ADD `is_from_teacher` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `stored_attachments` SET `is_from_teacher` = true WHERE `message_id` IN (
	SELECT `id` FROM `messages` WHERE `data` ->> 'senderId' IN (SELECT `data` ->> 'teacherId' FROM `classes`)
);
