import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import type { PageTarget } from '../../storage/pending-picture-store.ts';

export function ReportPictureButton({ storyId, pageId }: PageTarget): ReactNode {
  const router = useRouter();
  return (
    <Button
      label="Report this picture"
      icon={Flag}
      variant="quiet"
      isCompact
      onPress={() => router.navigate(`/story/${storyId}/report?pageId=${pageId}`)}
    />
  );
}
