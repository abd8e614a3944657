export interface Locale {
  /** ISO 639, such as `en`. */
  getLanguage(): string;
  /** ISO 3166-1 alpha-2, such as `US`, or null if the device has none. */
  getRegion(): string | null;
}
