import { isEqual } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { HeaderButton } from '../../components/header-button.tsx';
import { useToast } from '../../components/use-toast.ts';
import { createEmptyForm } from '../../storage/new-story-form.ts';

export const ClearFormButton = observer(function ClearFormButton(): ReactNode {
  const { newStoryForm } = useAppContext().stores;
  const showToast = useToast();
  const form = newStoryForm.get();

  function clearForm(): void {
    newStoryForm.set(createEmptyForm());
    showToast({ message: 'Answers cleared', action: { label: 'Undo', onPress: () => newStoryForm.set(form) } });
  }

  return (
    <HeaderButton
      label="Clear"
      accessibilityLabel="Clear all answers"

      isDisabled={isEqual(form, createEmptyForm())}
      onPress={clearForm}
    />
  );
});
