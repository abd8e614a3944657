import { zodResolver } from '@hookform/resolvers/zod';
import type { InviteRequest, MemberRole } from '@social-story/core/api/editions.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { createFieldSchema } from '../../components/field-schema.ts';
import { FormTextField } from '../../components/form-text-field.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { inviteMember } from '../../sync/editions.ts';
import { formatRejection } from '../sync/sync-messages.ts';
import { MEMBER_ROLES, ROLE_LABELS } from './member-roles.ts';

const formSchema = z.object({ label: createFieldSchema(API_LIMITS.memberLabelLength) });

const ERROR_MESSAGES = {
  member_limit_reached: `A story can have up to ${API_LIMITS.membersPerStory} members and invitations. Remove one first.`,
};
const UPLOAD_NOTICE =
  "This uploads the story to your account. They will see its words, pictures, narration and the reader's name, but not your other answers.";

export const NewInviteScreen = observer(function NewInviteScreen(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const [role, setRole] = useState<MemberRole>('viewer');
  const { control, handleSubmit } = useForm({ defaultValues: { label: '' }, resolver: zodResolver(formSchema) });
  const invitation = useMutation({ mutationFn: (request: InviteRequest) => inviteMember(app, storyId, request) });
  const { stories } = app.stores;
  if (!stories.findRecord(storyId) || stories.getRole(storyId) !== 'owner') {
    return <StoryNotFound />;
  }
  const rejection = app.syncEngine.status.rejections.get(storyId);

  const submitForm = handleSubmit(({ label }) =>
    invitation.mutate(
      { role, label },
      { onSuccess: ({ id }) => router.replace(`/story/${storyId}/invite?inviteId=${id}`) },
    ),
  );

  return (
    <Screen
      title="Invite someone"
      footer={
        <>
          <ErrorBanner error={invitation.error} messages={ERROR_MESSAGES} />
          <Button label="Create invitation" isLoading={invitation.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      {rejection && <Banner tone="warning" message={formatRejection(rejection.reason, rejection.story?.title)} />}
      <FormTextField
        control={control}
        name="label"
        label="Their name"
        note="Only you see this"
        placeholder="Grandma"
        autoCapitalize="words"
      />
      <ListSection title="What they can do">
        {MEMBER_ROLES.map((option) => (
          <ListItem
            key={option}
            {...ROLE_LABELS[option]}
            isSelected={option === role}
            onPress={() => setRole(option)}
          />
        ))}
      </ListSection>
      <Banner icon={Lock} message={UPLOAD_NOTICE} />
    </Screen>
  );
});
