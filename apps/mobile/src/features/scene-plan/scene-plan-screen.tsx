import type { SceneStyle } from '@social-story/core/story/story-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useEditableStory } from '../../components/use-editable-story.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { SCENE_KINDS } from './scene-kinds.ts';
import { SceneSection } from './scene-section.tsx';

const STYLE_OPTIONS: { value: SceneStyle; label: string }[] = [
  { value: 'watercolor', label: 'Soft watercolor' },
  { value: 'flat', label: 'Flat' },
  { value: 'line-art', label: 'Line art' },
];

export const ScenePlanScreen = observer(function ScenePlanScreen(): ReactNode {
  const { stories } = useAppContext().stores;
  const story = useEditableStory();
  const goBack = useGoBack();
  if (!story) {
    return <StoryNotFound />;
  }
  return (
    <Screen title="Scene plan" footer={<Button label="Done" onPress={goBack} />}>
      <Text color="textSecondary">Every generated picture uses this plan, so the pictures look alike.</Text>
      <Column gap="sm">
        <Text role="heading" variant="heading">
          Style
        </Text>
        <SegmentedControl
          label="Style"
          options={STYLE_OPTIONS}
          value={story.sceneStyle}
          onChange={(sceneStyle) =>
            stories.editStory(story.id, (current) => ({ ...current, sceneStyle }), 'scene-style')
          }
        />
      </Column>
      {SCENE_KINDS.map((sceneKind) => (
        <SceneSection key={sceneKind.kind} story={story} sceneKind={sceneKind} />
      ))}
    </Screen>
  );
});
