export interface Clipboard {
  /** Empty if the clipboard holds no text or the user refuses access. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}
