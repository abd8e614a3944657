import { useMutation, useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Text } from '../../components/text.tsx';
import { signInWithDevice } from '../../use-cases/device-sign-in.ts';

export function DeviceSignInOption(): ReactNode {
  const app = useAppContext();
  const { data: isAvailable } = useQuery({
    queryKey: ['device-authentication'],
    queryFn: () => app.services.deviceAuthentication.isAvailable(),
    initialData: true,
    networkMode: 'always',
  });
  const { data: result, error, isPending, mutate } = useMutation({ mutationFn: () => signInWithDevice(app) });
  return (
    <Column gap="md">
      <Text variant="callout" color="textSecondary" isCentered>
        or
      </Text>
      <ErrorBanner error={error} />
      {(result === 'failed' || result === 'unavailable') && (
        <Banner tone="warning" message="This device couldn't confirm it's you. Please try again." />
      )}
      <Button
        label="Sign in with this device"
        icon={ScanFace}
        variant="tonal"
        isDisabled={!isAvailable}
        isLoading={isPending}
        onPress={mutate}
      />
      <Text variant="callout" color="textSecondary" isCentered>
        {isAvailable
          ? 'Uses your face, fingerprint or passcode. You can add an email address later.'
          : 'To use this, set a screen lock in your device settings.'}
      </Text>
    </Column>
  );
}
