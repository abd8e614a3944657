import { PICTURE_SIZE, type PictureRequest } from '@social-story/core/api/generation.ts';
import type { SceneStyle } from '@social-story/core/story/story-schema.ts';
import { generateImage, type ImageModel } from 'ai';
import type { PictureMaker } from '../modules/generation/providers.ts';

const STYLE_NAMES: Record<SceneStyle, string> = {
  watercolor: 'soft watercolor',
  flat: 'flat',
  'line-art': 'line art',
};

export class ModelPictureMaker implements PictureMaker {
  readonly #model: ImageModel;

  constructor(model: ImageModel) {
    this.#model = model;
  }

  async makePicture({ prompt, style }: PictureRequest, abortSignal: AbortSignal): Promise<Uint8Array> {
    const { image } = await generateImage({
      model: this.#model,
      prompt: `A calm ${STYLE_NAMES[style]} illustration that is suitable for a child.\n${prompt}`,
      size: `${PICTURE_SIZE}x${PICTURE_SIZE}`,
      maxRetries: 0,
      abortSignal,
    });
    return image.uint8Array;
  }
}
