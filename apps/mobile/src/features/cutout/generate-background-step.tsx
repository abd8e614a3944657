import { buildBackgroundPrompt } from '@social-story/core/pictures/build-picture-prompt.ts';
import type { GeneratedImage } from '@social-story/core/pictures/story-pictures.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { GenerateControls } from '../pictures/generate-controls.tsx';
import { PromptCard } from '../pictures/prompt-card.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';

interface GenerateBackgroundStepProps extends StoryPage {
  onGenerated: (image: GeneratedImage) => void;
  onClose: () => void;
}

export function GenerateBackgroundStep({ story, page, onGenerated, onClose }: GenerateBackgroundStepProps): ReactNode {
  const prompt = buildBackgroundPrompt(story, page);
  return (
    <Screen gap="md" footer={<GenerateControls story={story} page={page} prompt={prompt} onGenerated={onGenerated} />}>
      <Text role="heading" variant="title">
        Generate a background
      </Text>
      <Text color="textSecondary">It replaces any picture on this page. Then you add your cutout to it.</Text>
      <PromptCard story={story} page={page} prompt={prompt} />
      <Button label="Choose another background" variant="plain" onPress={onClose} />
    </Screen>
  );
}
