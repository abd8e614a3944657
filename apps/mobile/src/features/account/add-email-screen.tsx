import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { addEmailAddress } from '../../api/account.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { refreshAccount, storeAccount } from '../../use-cases/account.ts';
import { CodeStep } from '../sign-in/code-step.tsx';
import { EmailStep } from '../sign-in/email-step.tsx';
import { StepHeading } from '../sign-in/step-heading.tsx';

export const AddEmailScreen = observer(function AddEmailScreen(): ReactNode {
  const app = useAppContext();
  const goBack = useGoBack();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code' | 'email-in-use'>('email');
  const { account } = app.stores.session;

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setStep('code');
  }

  async function submitCode(code: string): Promise<void> {
    try {
      await storeAccount(app, await addEmailAddress(app.api, { email, code }));
    } catch (error) {
      if (hasErrorCode(error, 'email_in_use')) {
        setStep('email-in-use');
      } else if (hasErrorCode(error, 'forbidden')) {
        // An earlier request added the address, and its response was lost.
        await refreshAccount(app);
      } else {
        throw error;
      }
    }
  }

  if (!account) {
    return <Redirect href="/sign-in" />;
  }
  if (account.email !== null) {
    return (
      <Screen footer={<Button label="Done" onPress={goBack} />}>
        <StepHeading symbolId="sun" title="Email address added">
          You can sign in with {account.email} on any device.
        </StepHeading>
      </Screen>
    );
  }
  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        submitLabel="Add email address"
        onSubmit={submitCode}
        onChangeEmail={() => setStep('email')}
      />
    );
  }
  return (
    <EmailStep
      title="Add an email address"
      message="Then you can sign in on a new device, with your credits and synced stories. We email you a code to confirm it."
      initialEmail={email}
      onCodeSent={showCodeStep}
    >
      {step === 'email-in-use' && (
        <Banner tone="warning" message={`${email} already has an account. Use a different address for this one.`} />
      )}
    </EmailStep>
  );
});
