import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@social-story/core/api/auth.ts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { requestSignInCode } from '../../api/auth.ts';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { CodeField } from './code-field.tsx';
import { StepHeading } from './step-heading.tsx';

interface CodeStepProps {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, submitLabel, onSubmit, onChangeEmail }: CodeStepProps): ReactNode {
  const { api } = useAppContext();
  const [code, setCode] = useState('');
  const verification = useMutation({ mutationFn: () => onSubmit(code) });
  const codeRequest = useMutation({ mutationFn: () => requestSignInCode(api, email) });

  function requestNewCode(): void {
    setCode('');
    verification.reset();
    codeRequest.mutate();
  }

  return (
    <Screen
      footer={
        <Button
          label={submitLabel}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={verification.mutate}
        />
      }
    >
      <StepHeading symbolId="love-letter" title="Check your email">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_TTL_MINUTES} minutes.
      </StepHeading>
      <CodeField code={code} onChange={setCode} />
      <ErrorBanner error={verification.error ?? codeRequest.error} />
      {codeRequest.isSuccess && verification.isIdle && <Banner tone="status" message="We sent you a new code." />}
      <Row isSpaceBetween isWrapping>
        <Button
          label="Send a new code"
          variant="plain"
          isCompact
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button label="Change email" variant="plain" isCompact onPress={onChangeEmail} />
      </Row>
    </Screen>
  );
}
