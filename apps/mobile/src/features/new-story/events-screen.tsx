import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { TextField } from '../../components/text-field.tsx';
import { PeopleField } from './people-field.tsx';
import { QuestionScreen } from './question-screen.tsx';
import { StepsField } from './steps-field.tsx';
import { useFormStep } from './use-form-step.ts';

export const EventsScreen = observer(function EventsScreen(): ReactNode {
  const { form, errors, updateForm, submitStep } = useFormStep(['place', 'people', 'steps'], '/new-story/feelings');
  const isUnanswered = [form.place, ...form.people, ...form.steps].every((answer) => answer === '');
  return (
    <QuestionScreen stepNumber={2} heading="What will happen?" isSkipping={isUnanswered} onSubmit={submitStep}>
      <TextField
        label="Where is it?"
        icon={MapPin}
        placeholder="At my school"
        value={form.place}
        error={errors.place}
        onChangeText={(place) => updateForm({ place })}
      />
      <PeopleField people={form.people} errors={errors} onChange={(people) => updateForm({ people })} />
      <StepsField steps={form.steps} errors={errors} onChange={(steps) => updateForm({ steps })} />
    </QuestionScreen>
  );
});
