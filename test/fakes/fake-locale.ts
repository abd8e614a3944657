import type { Locale } from '@social-story/mobile/platform/locale.ts';

export class FakeLocale implements Locale {
  language = 'en';
  region: string | null = 'US';

  getLanguage(): string {
    return this.language;
  }

  getRegion(): string | null {
    return this.region;
  }
}
