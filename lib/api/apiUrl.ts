export function parseReleaseApiUrl(value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${value} must start with https://`);
  }
  return value.replace(/\/+$/, '');
}
