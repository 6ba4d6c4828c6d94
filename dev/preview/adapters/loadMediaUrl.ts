import type { MediaSource } from '@deskleaf/mobile/src/platform/mediaPlayers';

/** A media element cannot send headers, so an authenticated source is fetched whole. */
export async function loadMediaUrl(source: MediaSource, signal: AbortSignal): Promise<string> {
  if (!source.headers) return source.uri;
  const response = await fetch(source.uri, { headers: source.headers, signal });
  if (!response.ok) throw new Error(`Status ${response.status} from ${source.uri}`);
  const objectUrl = URL.createObjectURL(await response.blob());
  signal.addEventListener('abort', () => URL.revokeObjectURL(objectUrl));
  return objectUrl;
}
