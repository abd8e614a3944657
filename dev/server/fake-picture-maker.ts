import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PictureMaker } from '@social-story/server/modules/generation/providers.ts';

export class FakePictureMaker implements PictureMaker {
  makePicture(): Promise<Buffer> {
    return readFile(join(import.meta.dirname, 'landscape.png'));
  }
}
