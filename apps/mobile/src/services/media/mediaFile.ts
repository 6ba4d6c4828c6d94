import { getRequestHeaders } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import type { MediaSource } from '@/platform/mediaPlayers';
import type { AccountContext } from '@/services/common/accountContext';
import { assertOnline } from '@/services/common/connectivity';
import { UserError } from '@/utils/common/userError';

/** Plays from `path` when that file exists, and otherwise streams `fileKey` from the server. */
export interface MediaFile {
  path: string;
  fileKey?: string;
}

export async function resolveMediaSource(
  { adapters, session, connectivity, versionError }: AccountContext,
  { path, fileKey }: MediaFile,
): Promise<MediaSource> {
  if ((await adapters.files.getSize(path)) !== null) return { uri: adapters.files.getUri(path) };
  if (!fileKey)
    throw new UserError(() =>
      getIntl().formatMessage({
        id: 'media.player.missingFile',
        defaultMessage: 'This file is not on this device.',
      }),
    );
  const error = versionError.getState();
  if (error) throw error;
  assertOnline(connectivity);
  return {
    uri: `${session.serverUrl}/files/${fileKey}`,
    headers: getRequestHeaders(session.token),
  };
}

/** Players report a lost connection and a damaged file alike, so the source decides the message. */
export function createPlaybackError(source: MediaSource, cause: unknown): UserError {
  const formatCause = () =>
    source.headers
      ? getIntl().formatMessage({
          id: 'media.player.streamError',
          defaultMessage: 'This could not be played. Check your connection and try again.',
        })
      : getIntl().formatMessage({
          id: 'media.player.fileError',
          defaultMessage: 'This file cannot be played.',
        });
  return new UserError(formatCause, { cause });
}
