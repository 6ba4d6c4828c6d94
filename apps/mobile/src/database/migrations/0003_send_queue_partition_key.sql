ALTER TABLE `send_queue_entries` RENAME COLUMN `lane` TO `partition_key`;
