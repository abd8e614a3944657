import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Note } from '../../components/note.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useToast } from '../../components/use-toast.ts';
import { saveReminder } from '../../use-cases/save-reminder.ts';
import { ReminderFields } from './reminder-fields.tsx';
import { createFormValues, createSchedule, getFormError, type ReminderFormValues } from './reminder-form-values.ts';

/** Edits the reminder that the route's `reminderId` names, or adds one. */
export const ReminderScreen = observer(function ReminderScreen(): ReactNode {
  const app = useAppContext();
  const { services, stores } = app;
  const router = useRouter();
  const showToast = useToast();
  const { storyId, reminderId } = useLocalSearchParams<{ storyId: string; reminderId?: string }>();
  const storedReminder = stores.reminders.listItems(storyId).find(({ id }) => id === reminderId);
  // Chosen once, so that a double tap on Save stores one reminder.
  const [id] = useState(() => storedReminder?.id ?? services.createUuid());
  const [values, setValues] = useState(() => createFormValues(storedReminder, services.clock.now()));
  const [formError, setFormError] = useState<string>();
  const save = useMutation({ mutationFn: (reminder: Reminder) => saveReminder(app, reminder) });
  if (!stores.stories.findStory(storyId)) {
    return <StoryNotFound />;
  }

  function closeScreen(): void {
    router.dismissTo(`/story/${storyId}/history`);
  }

  function changeValues(changes: Partial<ReminderFormValues>): void {
    setValues({ ...values, ...changes });
    setFormError(undefined);
  }

  function submitForm(): void {
    const error = getFormError(values, services.clock.now());
    setFormError(error);
    if (error === undefined) {
      save.mutate({ ...createSchedule(values), id, storyId, enabled: true }, { onSuccess: closeScreen });
    }
  }

  function deleteReminder(reminder: Reminder): void {
    stores.reminders.removeItem(reminder);
    showToast({
      message: 'Reminder deleted',
      action: { label: 'Undo', onPress: () => stores.reminders.saveItem(reminder) },
    });
    closeScreen();
  }

  return (
    <Screen
      title="Reminder"
      gap="xl"
      footer={<Button label="Save reminder" isLoading={save.isPending} onPress={submitForm} />}
    >
      <ErrorBanner error={save.error} />
      <ReminderFields values={values} error={formError} onChange={changeValues} />
      <Note icon={Lock} text="Reminders are silent, and never show the story's title or the reader's name." />
      {storedReminder && (
        <Button label="Delete reminder" icon={Trash} variant="quiet" onPress={() => deleteReminder(storedReminder)} />
      )}
    </Screen>
  );
});
