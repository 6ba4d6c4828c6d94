import { LIMITS } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import type { FileStore } from '@/platform/fileStore';
import { UserError } from '@/utils/common/userError';

import { createHostDocument } from './gameSandbox';
import { inlineGame } from './inlineGame';
import { assertWithinLimit, unpackGame } from './unpackGame';

/** Returns the document that runs the downloaded package at `path`. */
export async function loadGame(files: FileStore, path: string): Promise<string> {
  try {
    const sizeBytes = (await files.getSize(path)) ?? 0;
    assertWithinLimit('archiveBytes', sizeBytes, LIMITS.gamePackageMaxBytes);
    const gameFiles = await unpackGame(await files.readBytes(path, 0, sizeBytes));
    return await createHostDocument(inlineGame(gameFiles));
  } catch (cause) {
    throw new UserError(
      () =>
        getIntl().formatMessage({
          id: 'extras.game.damaged',
          defaultMessage: 'This game is damaged. Download it again.',
        }),
      { cause },
    );
  }
}
