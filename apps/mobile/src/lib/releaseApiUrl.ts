const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** The server's address for a release, which sends sessions and contacts over HTTPS or not at all. */
export function releaseApiUrl(setting: unknown): string {
  const address = typeof setting === 'string' ? setting.trim() : '';
  if (!HTTPS_ADDRESS.test(address)) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's HTTPS address, such as https://cards.example.com.",
    );
  }
  return address.replace(/\/+$/, '');
}
