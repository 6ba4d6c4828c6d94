import { createApiClient, isVersionError, unwrap, type ApiClient } from '@deskleaf/api-client';
import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** The address set at build time or, in a development build, the computer that runs Metro. */
export function getDefaultServerUrl(): string | null {
  if (process.env.EXPO_PUBLIC_API_URL) return parseServerUrl(process.env.EXPO_PUBLIC_API_URL);
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) return null;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_API_PORT;
  return `http://${new URL(`http://${metroHost}`).hostname}:${port}`;
}

/** Turns an address as people type it into a base URL, or returns `null` when it is not one. */
export function parseServerUrl(input: string): string | null {
  const address = input.trim();
  if (/\s/.test(address)) return null;
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    const isValid = ['http:', 'https:'].includes(url.protocol) && url.username === '';
    return isValid ? `${url.origin}${url.pathname}`.replace(/\/+$/, '') : null;
  } catch {
    return null;
  }
}

export function isServerHealthy(api: ApiClient): Promise<boolean> {
  // A server that asks for an update is running, and signing in to it shows that request.
  return unwrap(api.GET('/health')).then((health) => health?.status === 'ok', isVersionError);
}

export function checkServerUrl(serverUrl: string): Promise<boolean> {
  return isServerHealthy(createApiClient({ baseUrl: serverUrl, timeoutMs: 8000 }));
}
