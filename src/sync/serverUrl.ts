const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/**
 * Validates `EXPO_PUBLIC_SYNC_URL` for a release, and returns `null` if it is not set. Plain HTTP
 * is accepted only for a development server on the same machine.
 */
export function parseServerUrl(text: string | undefined): string | null {
  if (!text) return null;
  if (/^https:\/\/[^\s/]/.test(text) || LOOPBACK_ORIGIN_PATTERN.test(text)) return text;
  throw new Error(`EXPO_PUBLIC_SYNC_URL must start with https://, received "${text}"`);
}
