export interface AppLifecycle {
  /**
   * Calls `listener` on every change, and not with the initial state. On iOS a system prompt or the app switcher
   * counts as leaving the foreground. Returns the unsubscribe function.
   */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
