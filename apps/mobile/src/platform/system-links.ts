export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<void>;
}
