import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatMissingMediaByStory } from '../../components/archive-messages.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { ErrorBanner } from '../../components/error-banner.tsx';
import { Screen } from '../../components/screen.tsx';
import type { ExportedArchive } from '../../use-cases/export-archive.ts';

/** A step of its own, so that closing the share sheet by mistake does not cost a long backup. */
export function BackupReady({ path, missingMedia }: ExportedArchive): ReactNode {
  const { shareSheet } = useAppContext().services;
  const { mutate, isPending, error } = useMutation({ mutationFn: () => shareSheet.shareFile(path, 'application/zip') });
  return (
    <Screen
      title="Back up my stories"
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save or send backup" icon={Share} isLoading={isPending} onPress={mutate} />
        </>
      }
    >
      <EmptyState
        symbolId="package"
        title="One more step"
        message="Save the backup somewhere safe, such as a cloud drive or a computer. The app doesn't keep it."
      />
      {missingMedia.length > 0 && (
        <Banner
          tone="warning"
          message={`Not on this device, so left out:\n${formatMissingMediaByStory(missingMedia)}`}
        />
      )}
      <Banner message="On your new phone, open Settings in this app and choose “Restore from a backup”." />
    </Screen>
  );
}
