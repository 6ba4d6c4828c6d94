import type { Readable } from 'node:stream';
import { LIMITS } from '../../../common/limits.js';
import { isPlayableMedia } from './playable-media.js';
import { probeMedia } from './probe-media.js';
import type { InspectionResult } from './inspection-result.js';

/** Treats a duration that only a damaged header can give as unknown. */
function toWholeSeconds(durationSec: number | null): number | null {
  if (!durationSec || durationSec < 0 || durationSec > LIMITS.mediaMaxDurationSec) return null;
  return Math.max(1, Math.round(durationSec));
}

export async function inspectMedia(
  content: Readable,
  sizeBytes: number,
  kind: 'audio' | 'video',
): Promise<InspectionResult> {
  const probe = await probeMedia(content, sizeBytes).catch(() => undefined);
  if (!probe || (kind === 'audio' && !probe.hasAudio)) return { rejection: 'unreadable' };
  if (!isPlayableMedia(probe, kind)) return { rejection: 'unplayable' };

  const { mimeType, extension, durationSec } = probe;
  return {
    metadata: { mimeType, extension, pages: null, durationSec: toWholeSeconds(durationSec) },
  };
}
