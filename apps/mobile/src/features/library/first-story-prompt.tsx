import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { HorizontalList } from '../../components/horizontal-list.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import type { LibraryEntry } from './library-entries.ts';
import { StoryCard } from './story-card.tsx';

const SHOWN_STARTER_COUNT = 6;
const STARTER_CARD_WIDTH = 136;

interface FirstStoryPromptProps {
  starterEntries: LibraryEntry[];
  onShowStarters: () => void;
}

export function FirstStoryPrompt({ starterEntries, onShowStarters }: FirstStoryPromptProps): ReactNode {
  const router = useRouter();
  return (
    <Column gap="xs">
      <EmptyState
        symbolId="open-book"
        title="What is coming up?"
        message="Answer a few short questions and get a draft to make your own."
      >
        <Button label="Write your first story" icon={Plus} onPress={() => router.navigate('/new-story')} />
      </EmptyState>
      <Row isSpaceBetween>
        <Text role="heading" variant="heading">
          Or begin with a starter
        </Text>
        <Button label="See all" variant="plain" isCompact onPress={onShowStarters} />
      </Row>
      <HorizontalList gap="md">
        {starterEntries.slice(0, SHOWN_STARTER_COUNT).map((entry) => (
          <View key={entry.story.id} style={{ width: STARTER_CARD_WIDTH }}>
            <StoryCard entry={entry} />
          </View>
        ))}
      </HorizontalList>
    </Column>
  );
}
