export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Activations are independent of each other. */
  activate(): () => void;
}
