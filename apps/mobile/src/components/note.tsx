import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';

export function Note({ icon, text }: { icon: IconSource; text: string }): ReactNode {
  return (
    <Row>
      <Icon source={icon} size={16} color="textSecondary" />
      <Text variant="callout" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
