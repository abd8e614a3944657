import type { Clipboard } from '@social-story/mobile/platform/clipboard.ts';

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }

  async setText(text: string): Promise<void> {
    this.text = text;
  }
}
