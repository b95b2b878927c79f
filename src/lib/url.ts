export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${url} must be an https:// address`);
  }
  return url.replace(/\/$/, '');
}
