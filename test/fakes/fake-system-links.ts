import type { SystemLinks } from '@social-story/mobile/platform/system-links.ts';

export class FakeSystemLinks implements SystemLinks {
  openSettingsCount = 0;
  readonly openedUrls: string[] = [];

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
