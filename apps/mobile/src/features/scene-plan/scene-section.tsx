import {
  addSceneElement,
  suggestSceneElements,
  type SceneSuggestion,
} from '@social-story/core/pictures/scene-elements.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Chip } from '../../components/chip.tsx';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { useToast } from '../../components/use-toast.ts';
import { SceneElementCard } from './scene-element-card.tsx';
import type { SceneKind } from './scene-kinds.ts';

/** The elements of one kind, and the suggestions for it. */
export function SceneSection({ story, sceneKind }: { story: Story; sceneKind: SceneKind }): ReactNode {
  const { services, stores } = useAppContext();
  const showToast = useToast();
  const { kind, heading, addLabel } = sceneKind;
  const elements = story.sceneElements.filter((element) => element.kind === kind);
  const suggestions = suggestSceneElements(story).filter((suggestion) => suggestion.kind === kind);

  function addElement(suggestion: SceneSuggestion): void {
    if (story.sceneElements.length >= STORY_LIMITS.sceneElementCount) {
      showToast({ message: `A scene plan can have up to ${STORY_LIMITS.sceneElementCount} items.` });
      return;
    }
    stores.stories.editStory(story.id, (current) =>
      addSceneElement(current, { ...suggestion, id: services.createUuid() }),
    );
  }

  return (
    <Column gap="sm">
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {elements.map((element, elementIndex) => (
        <SceneElementCard
          key={element.id}
          storyId={story.id}
          sceneKind={sceneKind}
          element={element}
          elementNumber={elementIndex + 1}
        />
      ))}
      <Row isWrapping>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            accessibilityLabel={`Add ${suggestion.name}`}
            trailingIcon={Plus}
            onPress={() => addElement(suggestion)}
          />
        ))}
        <Button
          label={addLabel}
          icon={Plus}
          variant="plain"
          isCompact
          onPress={() => addElement({ kind, name: '', description: '' })}
        />
      </Row>
    </Column>
  );
}
