import type { Account } from '@social-story/core/api/account.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { CreditTiles } from '../../components/credit-tiles.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { StepHeading } from './step-heading.tsx';

export function SignedInStep({ account }: { account: Account }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label="Continue" onPress={goBack} />}>
      <StepHeading symbolId="sun" title="You're signed in">
        These are your credits. Writing by hand, symbols and reading are always free.
      </StepHeading>
      <CreditTiles storyCredits={account.storyCredits} pictureCredits={account.pictureCredits} />
    </Screen>
  );
}
