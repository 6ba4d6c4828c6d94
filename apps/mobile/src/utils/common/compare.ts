import { getIntl } from '@/i18n/intl';

// On Hermes, each `localeCompare` call would create a native collator.
export function compareNames(first: string, second: string): number {
  return getIntl().collator.compare(first, second);
}

/** Orders two calendar dates, or two UTC instants, in ISO 8601 format. */
export function compareIsoDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
