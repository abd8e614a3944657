import { useState } from 'react';
import { useAppContext } from '../../app-context.ts';
import type { NewStoryForm } from '../../storage/new-story-form.ts';
import { normalizeForm } from '../../use-cases/draft-request.ts';

/** The normalized answers as they were when the screen opened. They outlive the form, which a new story clears. */
export function useSubmittedForm(): NewStoryForm {
  const { newStoryForm } = useAppContext().stores;
  const [form] = useState(() => normalizeForm(newStoryForm.get()));
  return form;
}
