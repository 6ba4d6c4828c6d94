UPDATE "profiles" SET "display_name" = 'deleted:' || "role" WHERE "email" = 'deleted:' || "id";--> statement-breakpoint
-- The cast to text allows an enum value that an earlier migration adds in the same transaction.
UPDATE "messages" SET "text" = '' WHERE "kind"::text IN ('studentLeft', 'studentRejoined');
