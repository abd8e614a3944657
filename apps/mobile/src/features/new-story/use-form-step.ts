import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import type { NewStoryForm } from '../../storage/new-story-form.ts';
import { getFormErrors, type FormErrors } from './form-errors.ts';

interface FormStep {
  form: NewStoryForm;
  /** Empty until a submission has failed. */
  errors: FormErrors;
  updateForm: (changes: Partial<NewStoryForm>) => void;
  submitStep: () => void;
}

/** Binds one step to the persisted form. Call it from an `observer` component. */
export function useFormStep(fieldNames: (keyof NewStoryForm)[], nextPath: string): FormStep {
  const { newStoryForm } = useAppContext().stores;
  const router = useRouter();
  const [hasFailedSubmission, setHasFailedSubmission] = useState(false);
  const form = newStoryForm.get();
  const errors = getFormErrors(form);

  function submitStep(): void {
    const hasError = Object.keys(errors).some((path) => fieldNames.some((fieldName) => path.startsWith(fieldName)));
    setHasFailedSubmission(hasError);
    if (!hasError) {
      Keyboard.dismiss();
      router.navigate(nextPath);
    }
  }

  return {
    form,
    errors: hasFailedSubmission ? errors : {},
    updateForm: (changes) => newStoryForm.update(changes),
    submitStep,
  };
}
