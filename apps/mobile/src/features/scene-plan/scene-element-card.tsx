import {
  removeSceneElement,
  updateSceneElement,
  type SceneSuggestion,
} from '@social-story/core/pictures/scene-elements.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { SceneElement } from '@social-story/core/story/story-schema.ts';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { AutosaveTextField } from '../../components/autosave-text-field.tsx';
import { Card } from '../../components/card.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { IconButton } from '../../components/icon-button.tsx';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import type { SceneKind } from './scene-kinds.ts';

const nameSchema = createFieldSchema(STORY_LIMITS.sceneNameLength);
const descriptionSchema = createFieldSchema(STORY_LIMITS.sceneDescriptionLength);

interface SceneElementCardProps {
  storyId: string;
  sceneKind: SceneKind;
  element: SceneElement;
  /** Counts the elements of the same kind, from 1. */
  elementNumber: number;
}

export function SceneElementCard({ storyId, sceneKind, element, elementNumber }: SceneElementCardProps): ReactNode {
  const { stories } = useAppContext().stores;
  const showUndoToast = useUndoToast();
  const elementLabel = `${element.kind} ${elementNumber}`;

  function updateElement(changes: Partial<SceneSuggestion>): void {
    stories.editStory(storyId, (story) => updateSceneElement(story, element.id, changes), element.id);
  }

  function removeElement(): void {
    stories.editStory(storyId, (story) => removeSceneElement(story, element.id));
    showUndoToast(storyId, 'Removed from the scene plan');
  }

  return (
    <Card>
      <AutosaveTextField
        label="Name"
        aria-label={`Name of ${elementLabel}`}
        placeholder={sceneKind.nameExample}
        initialText={element.name}
        schema={nameSchema}
        onSave={(name) => updateElement({ name })}
        trailing={<IconButton label={`Remove ${elementLabel}`} icon={Trash} onPress={removeElement} />}
      />
      <AutosaveTextField
        label="Description"
        aria-label={`Description of ${elementLabel}`}
        placeholder={sceneKind.descriptionExample}
        multiline
        initialText={element.description}
        schema={descriptionSchema}
        onSave={(description) => updateElement({ description })}
      />
    </Card>
  );
}
