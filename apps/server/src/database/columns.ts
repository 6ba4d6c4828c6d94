import { timestamp } from 'drizzle-orm/pg-core';

// PostgreSQL keeps microseconds by default, which a JavaScript Date cannot round-trip.
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
