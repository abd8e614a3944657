import { changeActivityType } from '@social-story/core/reading/change-activity-type.ts';
import { updatePage } from '@social-story/core/story/edit-pages.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { Activity } from '@social-story/core/story/page-schema.ts';
import { getPageNumber } from '@social-story/core/story/story-content.ts';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { AutosaveTextField } from '../../components/autosave-text-field.tsx';
import { Button } from '../../components/button.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useEditablePage } from '../../components/use-editable-page.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import { ActivityTypeField } from './activity-type-field.tsx';
import { BreathCountField } from './breath-count-field.tsx';

const promptSchema = createFieldSchema(STORY_LIMITS.activityPromptLength).min(1, 'An activity needs some words.');

export const ActivityScreen = observer(function ActivityScreen(): ReactNode {
  const { stories } = useAppContext().stores;
  const editablePage = useEditablePage();
  const goBack = useGoBack();
  const showUndoToast = useUndoToast();
  if (!editablePage) {
    return <StoryNotFound />;
  }
  const { story, page } = editablePage;
  const { activity } = page;

  function saveActivity(changedActivity: Activity): void {
    stories.editStory(
      story.id,
      (current) => updatePage(current, page.id, { activity: changedActivity }),
      `activity/${page.id}`,
    );
  }

  function removeActivity(): void {
    stories.editStory(story.id, (current) => updatePage(current, page.id, { activity: null }));
    showUndoToast(story.id, 'Activity removed');
  }

  return (
    <Screen title={`Activity for page ${getPageNumber(story, page)}`} footer={<Button label="Done" onPress={goBack} />}>
      <Text color="textSecondary">Activities come after the last page. There is no score and no wrong answer.</Text>
      <ActivityTypeField value={activity?.type} onChange={(type) => saveActivity(changeActivityType(activity, type))} />
      {activity && (
        <>
          <AutosaveTextField
            key={activity.type}
            label="Words to show"
            multiline
            submitBehavior="blurAndSubmit"
            initialText={activity.prompt}
            schema={promptSchema}
            onSave={(prompt) => saveActivity({ ...activity, prompt })}
          />
          {activity.type === 'breath' && (
            <BreathCountField
              value={activity.breathCount}
              onChange={(breathCount) => saveActivity({ ...activity, breathCount })}
            />
          )}
          <Button label="Remove activity" icon={Trash} variant="quiet" onPress={removeActivity} />
        </>
      )}
    </Screen>
  );
});
