import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import type { LanguageModel } from '../language-model.ts';

const MIN_IOS_VERSION = 26;
/** Without `topP` the sampling is greedy, and a retry repeats the same output. */
const TOP_P = 0.9;

/** The native module of @react-native-ai/apple, whose JavaScript entry throws wherever the module is absent. */
interface AppleLanguageModel extends TurboModule {
  isAvailable(): boolean;
  generateText(
    messages: { role: 'system' | 'user'; content: string }[],
    options: { schema: object; topP: number },
  ): Promise<{ type: string; text?: string }[]>;
}

/** Android is unsupported: Gemini Nano's terms exclude apps that minors are likely to use. */
export function createNativeLanguageModel(): LanguageModel {
  const hasSystemModel = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) >= MIN_IOS_VERSION;
  const model = hasSystemModel ? TurboModuleRegistry.get<AppleLanguageModel>('NativeAppleLLM') : null;
  return {
    getAvailability() {
      if (!model) {
        return 'unsupported';
      }
      return model.isAvailable() ? 'available' : 'not-ready';
    },

    async generateJson({ system, user, jsonSchema }) {
      if (!model) {
        throw new Error('this device has no language model');
      }
      const parts = await model.generateText(
        [
          { role: 'system', content: system },
          { role: 'user', content: user },
        ],
        { schema: jsonSchema, topP: TOP_P },
      );
      const text = parts.find((part) => part.type === 'text')?.text;
      if (text === undefined) {
        throw new Error('the language model returned no text part');
      }
      return JSON.parse(text);
    },
  };
}
