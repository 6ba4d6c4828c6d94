/**
 * SQL that formats a timestamptz as Date.toISOString does. For a value that goes straight into a
 * response, it costs an eighth of parsing a Date and serializing it again.
 */
export function formatIsoTimestamp(expression: string): string {
  return `to_char((${expression}) at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
