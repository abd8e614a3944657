import { zodResolver } from '@hookform/resolvers/zod';
import { formatInviteCode } from '@social-story/core/api/invite-code.ts';
import { RATE_LIMITS } from '@social-story/core/api/limits.ts';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppContext } from '../../app-context.ts';
import { ADVICE_NOTICE } from '../../components/advice-notice.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { FormTextField } from '../../components/form-text-field.tsx';
import { Screen } from '../../components/screen.tsx';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import { joinEdition } from '../../sync/editions.ts';
import { StepHeading } from '../sign-in/step-heading.tsx';
import { inviteCodeFieldSchema } from './invite-code-field-schema.ts';

const formSchema = z.object({ code: inviteCodeFieldSchema });

const ERROR_MESSAGES = {
  invalid_invite: "That code isn't right, has expired or was already used. Check it, or ask for a new invitation.",
  own_invite: 'This invitation is for your own story. Send it to the person you want to invite.',
  rate_limited: `You can try ${RATE_LIMITS.failedInviteCodes.count} codes a day. Please try again tomorrow.`,
};

export const JoinScreen = observer(function JoinScreen(): ReactNode {
  const app = useAppContext();
  const { session, settings, sync } = app.stores;
  const router = useRouter();
  const openStory = useOpenCreatedStory();
  const { code: linkCode = '' } = useLocalSearchParams<{ code?: string }>();
  const { control, handleSubmit } = useForm({
    values: { code: formatInviteCode(linkCode) },
    resolver: zodResolver(formSchema),
  });
  const joining = useMutation({ mutationFn: (code: string) => joinEdition(app, code) });

  // The system may end the app while a new user fetches the sign-in code. The Library then offers the invitation.
  useEffect(() => {
    const code = inviteCodeFieldSchema.safeParse(linkCode).data;
    if (code !== undefined) {
      sync.pendingInviteCode.set(code);
    }
  }, [linkCode, sync]);

  const submitForm = handleSubmit(({ code }) => {
    sync.pendingInviteCode.set(code);
    if (!session.account) {
      router.navigate('/sign-in');
    } else if (!joining.isPending) {
      joining.mutate(code, { onSuccess: (storyId) => openStory(storyId) });
    }
  });

  return (
    <Screen
      footer={
        <Button
          label={session.account ? 'Join story' : 'Sign in to join'}
          isLoading={joining.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <StepHeading symbolId="people-hugging" title="Join a shared story">
        It is private to the people its owner invites. You will find it in your Library.
      </StepHeading>
      <FormTextField
        control={control}
        name="code"
        label="Invitation code"
        placeholder="ABCD-EFGH-JKMN-PQRS"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={joining.error} messages={ERROR_MESSAGES} />
      {!settings.get().hasCompletedOnboarding && <Banner message={ADVICE_NOTICE} />}
    </Screen>
  );
});
