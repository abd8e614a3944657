import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { verifySignInCode } from '../../api/auth.ts';
import { useAppContext } from '../../app-context.ts';
import { startSession } from '../../use-cases/start-session.ts';
import { CodeStep } from './code-step.tsx';
import { DeviceSignInOption } from './device-sign-in-option.tsx';
import { EmailStep } from './email-step.tsx';
import { SignedInStep } from './signed-in-step.tsx';

const NEW_SESSION_MESSAGE =
  'An account adds cloud writing, sync and sharing. We email you a code, so there is no password.';
const EXPIRED_SESSION_MESSAGE = 'You were signed out. Your stories and answers are still here.';

export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const app = useAppContext();
  const { account, expiredAccount } = app.stores.session;
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  async function submitCode(code: string): Promise<void> {
    await startSession(app, await verifySignInCode(app.api, { email, code }));
  }

  if (account) {
    return <SignedInStep account={account} />;
  }
  if (isCodeSent) {
    return (
      <CodeStep email={email} submitLabel="Sign in" onSubmit={submitCode} onChangeEmail={() => setIsCodeSent(false)} />
    );
  }
  return (
    <EmailStep
      title="Sign in"
      message={expiredAccount ? EXPIRED_SESSION_MESSAGE : NEW_SESSION_MESSAGE}
      initialEmail={email}
      onCodeSent={showCodeStep}
    >
      {!expiredAccount?.email && <DeviceSignInOption />}
    </EmailStep>
  );
});
