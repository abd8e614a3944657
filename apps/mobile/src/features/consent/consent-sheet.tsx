import { useMutation } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { IconBadge } from '../../components/icon-badge.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { updateAccount } from '../../use-cases/account.ts';

interface ConsentSheetProps {
  /** Called after `onClose`, once the server has stored the consent. */
  onAllowed?: () => void;
  onClose: () => void;
}

export const ConsentSheet = observer(function ConsentSheet({ onAllowed, onClose }: ConsentSheetProps): ReactNode {
  const app = useAppContext();
  const consent = useMutation({ mutationFn: () => updateAccount(app, { cloudConsent: true }) });
  const providerName = app.stores.session.account?.aiProviderName;
  const recipient = providerName ? `${providerName}, an outside AI provider` : 'an outside AI provider';
  const statements = [
    { icon: Cloud, text: `The answers and picture descriptions you confirm go through our server to ${recipient}.` },
    { icon: Lock, text: "The reader's name, your photos and your recordings are not sent to the AI provider." },
    { icon: Settings, text: 'Allow turns on cloud writing and generated pictures. You can change this in Settings.' },
  ];

  function finishConsent(): void {
    onClose();
    onAllowed?.();
  }

  return (
    <BottomSheet title="Allow cloud writing and pictures?" onClose={onClose}>
      {statements.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconBadge icon={icon} />
          <Text variant="callout">{text}</Text>
        </Row>
      ))}
      <ErrorBanner error={consent.error} />
      <Button
        label="Allow"
        isLoading={consent.isPending}
        onPress={() => consent.mutate(undefined, { onSuccess: finishConsent })}
      />
      <Button label="Not now" variant="tonal" isDisabled={consent.isPending} onPress={onClose} />
    </BottomSheet>
  );
});
