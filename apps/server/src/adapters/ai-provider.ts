import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { AiConfig } from '../config.ts';
import type { AppDependencies } from '../context.ts';
import { ModelDraftWriter } from './model-draft-writer.ts';
import { ModelPictureMaker } from './model-picture-maker.ts';

export function createAiAdapters(
  config: AiConfig,
): Pick<AppDependencies, 'aiProviderName' | 'draftWriter' | 'pictureMaker'> {
  const provider = createOpenAICompatible({
    name: 'provider',
    baseURL: config.AI_BASE_URL,
    apiKey: config.AI_API_KEY,
    supportsStructuredOutputs: true,
  });
  return {
    aiProviderName: config.AI_PROVIDER_NAME,
    draftWriter: config.AI_TEXT_MODEL ? new ModelDraftWriter(provider.chatModel(config.AI_TEXT_MODEL)) : undefined,
    pictureMaker: config.AI_IMAGE_MODEL ? new ModelPictureMaker(provider.imageModel(config.AI_IMAGE_MODEL)) : undefined,
  };
}
