import { getIntl } from '@/i18n/intl';

const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** Formats a size in binary units, the same units as the server's limits: 3 KB, 2.5 MB, 1.95 GB. */
export function formatBytes(byteCount: number): string {
  let value = byteCount / 1024;
  let unitIndex = 0;
  while (value >= 1024 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const rounded = unitIndex === 0 ? Math.ceil(value) : Number(value.toFixed(unitIndex));
  return `${getIntl().formatNumber(rounded, { useGrouping: false })} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats a duration as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
