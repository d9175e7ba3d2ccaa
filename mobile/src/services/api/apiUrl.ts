/** Validates the value of EXPO_PUBLIC_API_URL, and removes its trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
