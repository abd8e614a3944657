import type { Activity } from '@social-story/core/story/page-schema.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from '../../components/icon-badge.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';

const ACTIVITY_OPTIONS = [
  {
    type: 'question',
    title: 'Question',
    subtitle: 'Something to talk about together',
    icon: MessageCircle,
    tint: 'tintLilac',
  },
  { type: 'breath', title: 'Breath', subtitle: 'A slow circle to breathe with', icon: Wind, tint: 'tintSky' },
  {
    type: 'find',
    title: 'Find',
    subtitle: "Something to look for, nearby or in this page's picture",
    icon: Search,
    tint: 'tintButter',
  },
] as const;

interface ActivityTypeFieldProps {
  value: Activity['type'] | undefined;
  onChange: (type: Activity['type']) => void;
}

export function ActivityTypeField({ value, onChange }: ActivityTypeFieldProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Kind of activity">
      <ListSection>
        {ACTIVITY_OPTIONS.map(({ type, title, subtitle, icon, tint }) => (
          <ListItem
            key={type}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} background={tint} />}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ListSection>
    </View>
  );
}
