import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';

import type { FileStore } from '@/platform/fileStore';

import { revokeByTokenHash, type Session } from './session';

/** Holds one file per ended session. Its name is the token's hash, and its content the server URL. */
const DIRECTORY_PATH = 'pending-revocations';

/** Returns the SHA-256 digest in base64url, which can revoke the session but cannot use it. */
async function hashToken(token: string): Promise<string> {
  const options = { encoding: CryptoEncoding.BASE64 };
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token, options);
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function scheduleRevocation(files: FileStore, session: Session): Promise<void> {
  await files.write(`${DIRECTORY_PATH}/${await hashToken(session.token)}`, session.serverUrl);
}

/** Resolves to whether each revocation was confirmed. The others stay scheduled. */
export async function sendPendingRevocations(files: FileStore): Promise<boolean> {
  async function sendRevocation(tokenHash: string): Promise<void> {
    const path = `${DIRECTORY_PATH}/${tokenHash}`;
    await revokeByTokenHash(await files.readText(path), tokenHash);
    await files.remove(path);
  }

  const tokenHashes = await files.listFileNames(DIRECTORY_PATH);
  const results = await Promise.allSettled(tokenHashes.map(sendRevocation));
  return results.every(({ status }) => status === 'fulfilled');
}
