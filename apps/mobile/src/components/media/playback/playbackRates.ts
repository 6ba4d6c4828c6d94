import { getIntl } from '@/i18n/intl';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export function getNextRate(rate: number): number {
  return PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length] ?? 1;
}

export function formatRate(rate: number): string {
  return `${getIntl().formatNumber(rate)}×`;
}
