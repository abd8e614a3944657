import { HARD_SUGGESTIONS, HELP_SUGGESTIONS } from '@social-story/core/drafts/answer-suggestions.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { QuestionScreen } from './question-screen.tsx';
import { SuggestionField } from './suggestion-field.tsx';
import { useFormStep } from './use-form-step.ts';

export const FeelingsScreen = observer(function FeelingsScreen(): ReactNode {
  const { form, errors, updateForm, submitStep } = useFormStep(['hard', 'helps'], '/new-story/writer');
  return (
    <QuestionScreen
      stepNumber={3}
      heading="How might it feel?"
      isSkipping={form.hard === '' && form.helps === ''}
      onSubmit={submitStep}
    >
      <SuggestionField
        label="What may feel hard?"
        placeholder="I may not like…"
        suggestions={HARD_SUGGESTIONS}
        value={form.hard}
        error={errors.hard}
        onChangeText={(hard) => updateForm({ hard })}
      />
      <SuggestionField
        label="What helps?"
        placeholder="I can…"
        suggestions={HELP_SUGGESTIONS}
        value={form.helps}
        error={errors.helps}
        onChangeText={(helps) => updateForm({ helps })}
      />
    </QuestionScreen>
  );
});
