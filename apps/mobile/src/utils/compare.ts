// On Hermes, each `localeCompare` call creates a native collator.
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

/** Orders two calendar dates, or two UTC instants, in ISO 8601 format. */
export function compareIsoDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
