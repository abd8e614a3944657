import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Row } from '../../components/row.tsx';

export function LegalLinks(): ReactNode {
  const { apiUrl, systemLinks } = useAppContext().services;
  const { error, mutate: openPage } = useMutation({ mutationFn: (path: string) => systemLinks.openUrl(apiUrl + path) });
  return (
    <>
      <ErrorBanner error={error} />
      <Row gap="xl" isWrapping style={{ justifyContent: 'center', rowGap: 0 }}>
        <Button label="Terms" variant="plain" isCompact onPress={() => openPage('/terms')} />
        <Button label="Privacy" variant="plain" isCompact onPress={() => openPage('/privacy')} />
      </Row>
    </>
  );
}
