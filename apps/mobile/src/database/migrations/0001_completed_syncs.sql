CREATE TABLE `completed_syncs` (
	`scope` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- Version 1.0.0 did not record a completed sync, so an account that it opened counts as synced.
INSERT INTO `completed_syncs` (`scope`)
SELECT `column1` FROM (VALUES ('library'), ('licences'), ('classroom'))
WHERE EXISTS (SELECT 1 FROM `sync_state`);
