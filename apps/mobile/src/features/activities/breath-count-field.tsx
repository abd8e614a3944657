import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { formatCount } from '../../components/format-text.ts';
import { IconButton } from '../../components/icon-button.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { useAnnouncement } from '../../components/use-announcement.ts';

export function BreathCountField({
  value,
  onChange,
}: {
  value: number;
  onChange: (breathCount: number) => void;
}): ReactNode {
  const label = formatCount(value, 'breath');
  useAnnouncement(label);
  return (
    <Row isSpaceBetween>
      <Text variant="bodyStrong">{label}</Text>
      <Row>
        <IconButton
          label="Fewer breaths"
          icon={Minus}
          variant="tonal"
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          label="More breaths"
          icon={Plus}
          variant="tonal"
          isDisabled={value >= STORY_LIMITS.breathCount}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}
