import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { useAnnouncement } from './use-announcement.ts';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon source={CircleAlert} size={16} color="danger" />
      <Text role="alert" variant="callout" color="danger">
        {message}
      </Text>
    </Row>
  );
}
