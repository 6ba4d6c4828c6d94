UPDATE `messages` SET `data` = replace(replace(`data`, '"senderName":"Former student"', '"senderName":"deleted:student"'), '"senderName":"Former teacher"', '"senderName":"deleted:teacher"') WHERE `data` ->> 'senderName' LIKE 'Former %';--> statement-breakpoint
UPDATE `messages` SET `data` = json_set(`data`, '$.text', '') WHERE `data` ->> 'kind' = 'studentLeft';--> statement-breakpoint
UPDATE `threads` SET `data` = replace(replace(`data`, '"senderName":"Former student"', '"senderName":"deleted:student"'), '"senderName":"Former teacher"', '"senderName":"deleted:teacher"');--> statement-breakpoint
UPDATE `threads` SET `data` = replace(replace(`data`, '"title":"Former student"', '"title":"deleted:student"'), '"title":"Former teacher"', '"title":"deleted:teacher"') WHERE `data` ->> 'audienceType' = 'student';--> statement-breakpoint
UPDATE `threads` SET `data` = json_set(`data`, '$.lastMessage.text', '') WHERE `data` ->> '$.lastMessage.kind' = 'studentLeft';--> statement-breakpoint
UPDATE `classes` SET `data` = json_set(`data`, '$.teacherName', 'deleted:teacher') WHERE `data` ->> 'teacherName' = 'Former teacher';--> statement-breakpoint
UPDATE `stored_attachments` SET `sender_name` = replace(`sender_name`, 'Former ', 'deleted:') WHERE `sender_name` IN ('Former student', 'Former teacher');
