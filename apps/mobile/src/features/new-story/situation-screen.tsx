import { matchStarterStory } from '@social-story/core/starters/match-starter-story.ts';
import { Stack, useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { AgeBandField } from '../../components/age-band-field.tsx';
import { Banner } from '../../components/banner.tsx';
import { Column } from '../../components/column.tsx';
import { Note } from '../../components/note.tsx';
import { TextField } from '../../components/text-field.tsx';
import { ClearFormButton } from './clear-form-button.tsx';
import { QuestionScreen } from './question-screen.tsx';
import { SituationField } from './situation-field.tsx';
import { useFormStep } from './use-form-step.ts';

const HEADER_OPTIONS = { headerRight: (): ReactNode => <ClearFormButton /> };

export const SituationScreen = observer(function SituationScreen(): ReactNode {
  const router = useRouter();
  const { form, errors, updateForm, submitStep } = useFormStep(['situation', 'readerName'], '/new-story/events');
  const starter = matchStarterStory(form.situation);
  return (
    <QuestionScreen stepNumber={1} heading="What is the story about?" onSubmit={submitStep}>
      <Stack.Screen options={HEADER_OPTIONS} />
      <SituationField
        value={form.situation}
        error={errors.situation}
        onChange={(situation) => updateForm({ situation })}
      />
      {starter && (
        <Banner
          icon={BookOpen}
          message={`A starter story is ready: “${starter.title}”`}
          action={{ label: 'Open', onPress: () => router.navigate(`/story/${starter.id}`) }}
        />
      )}
      <Column gap="sm">
        <TextField
          label="Who is it for?"
          note="Optional"
          icon={User}
          placeholder="Child's name"
          autoCapitalize="words"
          autoCorrect={false}
          value={form.readerName}
          error={errors.readerName}
          onChangeText={(readerName) => updateForm({ readerName })}
        />
        <Note icon={Lock} text="The name is not sent to the cloud writer." />
      </Column>
      <AgeBandField
        label={`How old is ${form.readerName.trim() || 'the reader'}?`}
        value={form.ageBand}
        onChange={(ageBand) => updateForm({ ageBand })}
      />
    </QuestionScreen>
  );
});
