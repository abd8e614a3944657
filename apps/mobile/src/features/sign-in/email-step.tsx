import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@social-story/core/api/auth.ts';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requestSignInCode } from '../../api/auth.ts';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { FormTextField } from '../../components/form-text-field.tsx';
import { Screen } from '../../components/screen.tsx';
import { StepHeading } from './step-heading.tsx';

interface EmailStepProps {
  title: string;
  message: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
  /** Shown below the field. */
  children?: ReactNode;
}

export function EmailStep({ title, message, initialEmail, onCodeSent, children }: EmailStepProps): ReactNode {
  const { api } = useAppContext();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(codeRequestSchema, { error: () => 'Enter an email address like jo@example.com.' }),
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestSignInCode(api, email),
    onSuccess: (_result, email) => onCodeSent(email),
  });

  function submitEmail(): void {
    if (!codeRequest.isPending) {
      void handleSubmit(({ email }) => codeRequest.mutate(email))();
    }
  }

  return (
    <Screen footer={<Button label="Send me a code" isLoading={codeRequest.isPending} onPress={submitEmail} />}>
      <StepHeading symbolId="waving-hand" title={title}>
        {message}
      </StepHeading>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorBanner error={codeRequest.error} />
      {children}
    </Screen>
  );
}
