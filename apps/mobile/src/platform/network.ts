export interface Network {
  /**
   * Calls `listener` with the initial state, possibly asynchronously, and on every change. Online means that the
   * device has a connection, not that the server is reachable. Returns the unsubscribe function.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
