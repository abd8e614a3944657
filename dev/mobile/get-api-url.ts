/** The dev server runs on the machine that serves the bundle, whose address is `hostname`. */
export function getApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}
