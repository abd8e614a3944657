import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ProgressNotice } from '../../components/progress-notice.tsx';
import { useAbortController } from '../../components/use-abort-controller.ts';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import type { NewStoryForm } from '../../storage/new-story-form.ts';
import { writeLocalDraft, type LocalWriter } from '../../use-cases/write-local-draft.ts';

export function LocalWriterFooter({
  writer: selectedWriter,
  form,
}: {
  writer: LocalWriter;
  form: NewStoryForm;
}): ReactNode {
  const app = useAppContext();
  const openCreatedStory = useOpenCreatedStory();
  const { createSignal, abort } = useAbortController();
  const draft = useMutation({
    mutationFn: (writer: LocalWriter) => writeLocalDraft(app, { writer, form, signal: createSignal() }),
  });

  function startDraft(writer: LocalWriter): void {
    draft.mutate(writer, { onSuccess: (story) => story && openCreatedStory(story.id) });
  }

  function cancelDraft(): void {
    abort();
    draft.reset();
  }

  if (draft.isPending && draft.variables === 'device') {
    return <ProgressNotice message="Writing your draft…" onCancel={cancelDraft} />;
  }
  if (draft.isError) {
    return (
      <>
        <Banner tone="warning" message="The writer couldn't finish this draft. Your answers are kept." />
        <Button label="Try again" onPress={() => startDraft(selectedWriter)} />
        <Button label="Start with blank pages" variant="plain" onPress={() => startDraft('hand')} />
      </>
    );
  }
  return <Button label="Create my story" isLoading={!draft.isIdle} onPress={() => startDraft(selectedWriter)} />;
}
